import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DrawingView } from '../../../components/DrawingView';
import { useLocale } from '../../../components/LocaleContext';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { selectPalletSpecs } from '../../../store/draft/selectors';
import { useAppSelector } from '../../../store/hooks';
import type { PalletSize } from '../../../utils/catalog/pallet';
import type { Product } from '../../../utils/catalog/product';
import { drawPallet } from '../../../utils/drawing/drawPallet';
import { loadAlternative } from '../../../utils/locale/phrases';
import { stackPallet } from '../../../utils/pallets/load';

const WIDTH = 42;
export const LAST_PALLET_HEIGHT = 52;

interface Props {
  product: Product;
  size: PalletSize;
  pieces: number;
}

const Thumbnail = memo(function Thumbnail({ product, size, pieces }: Props): ReactElement {
  const locale = useLocale();
  const spec = useAppSelector(selectPalletSpecs)[size];
  const load = useMemo(
    () => stackPallet(product, size, spec, pieces),
    [product, size, spec, pieces],
  );
  const drawing = useMemo(() => drawPallet(load), [load]);
  return (
    <DrawingView
      drawing={drawing}
      width={WIDTH}
      height={LAST_PALLET_HEIGHT}
      label={loadAlternative(locale, load)}
    />
  );
});

export function LastPallet({ product, size, pieces }: Props): ReactElement {
  const drawn = useAfterPaint<Props | null>(
    useMemo(() => ({ product, size, pieces }), [product, size, pieces]),
    null,
  );
  return drawn ? <Thumbnail {...drawn} /> : <View style={{ width: WIDTH }} />;
}
