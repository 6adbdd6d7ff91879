import { memo, type ReactElement } from 'react';
import { DrawingView } from '../../../components/DrawingView';
import { useLocale } from '../../../components/LocaleContext';
import { selectPalletSpecs } from '../../../store/draft/selectors';
import { useAppSelector } from '../../../store/hooks';
import type { PalletSize } from '../../../utils/catalog/pallet';
import type { Product } from '../../../utils/catalog/product';
import { drawPallet } from '../../../utils/drawing/drawPallet';
import { loadAlternative } from '../../../utils/locale/phrases';
import { stackPallet } from '../../../utils/pallets/load';

export const LAST_PALLET_HEIGHT = 52;

interface Props {
  product: Product;
  size: PalletSize;
  pieces: number;
}

export const LastPallet = memo(function LastPallet({ product, size, pieces }: Props): ReactElement {
  const locale = useLocale();
  const load = stackPallet(product, size, useAppSelector(selectPalletSpecs)[size], pieces);
  return (
    <DrawingView
      drawing={drawPallet(load)}
      width={42}
      height={LAST_PALLET_HEIGHT}
      label={loadAlternative(locale, load)}
    />
  );
});
