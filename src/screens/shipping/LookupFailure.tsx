import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { Text } from '../../components/Text';
import type { EstimateFailure } from '../../store/shipping/thunks';

interface Props {
  failure: EstimateFailure;
  onPick(candidate: string): void;
}

export function LookupFailure({ failure, onPick }: Props): ReactElement | null {
  const { t } = useLocale();
  switch (failure.kind) {
    // The field shows these itself.
    case 'empty':
    case 'tooLong':
      return null;
    case 'ambiguous':
      return (
        <Card title={t('shipping.whichPlace')}>
          <View>
            {failure.candidates.map((place) => (
              <MenuItem
                key={place}
                icon="map-marker-outline"
                title={place}
                value=""
                onPress={() => onPick(place)}
                testID="candidate"
              />
            ))}
          </View>
        </Card>
      );
    default:
      return (
        <Banner tone="error" message={t(`shipping.${failure.kind}`)} testID="shipping-error">
          {failure.kind === 'notFound' && (
            <Text variant="caption">{t('shipping.notFoundHint')}</Text>
          )}
        </Banner>
      );
  }
}
