import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { keepOffer } from '../../../utils/calculation/offers';
import type { EditableLine } from '../../../utils/calculation/workedLine';
import { useEditLine } from './useEditLine';

export function KeepPieces({ worked }: { worked: EditableLine }): ReactElement | null {
  const { t } = useLocale();
  const edit = useEditLine(worked.line.id);
  const offer = keepOffer(worked);
  if (!offer) return null;

  const { pieces, roundsUpToPallets } = offer;
  const title =
    roundsUpToPallets === null
      ? t('line.keep', { count: pieces })
      : t('line.keepRounded', {
          count: pieces,
          pallets: t('count.pallets', { count: roundsUpToPallets }),
        });
  return (
    <View style={layout.wrap}>
      <Chip
        active
        icon="swap-horizontal"
        title={title}
        onPress={() => edit({ kind: 'exactPieces', pieces })}
        testID="keep-pieces"
      />
    </View>
  );
}
