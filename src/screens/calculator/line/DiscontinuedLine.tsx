import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { Heading } from '../../../components/Heading';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { Text } from '../../../components/Text';
import type { Line } from '../../../utils/calculation/line';
import { dotted } from '../../../utils/locale/phrases';
import { RemoveLineButton } from './RemoveLineButton';

export function DiscontinuedLine({ line }: { line: Line }): ReactElement {
  const { t, entry } = useLocale();
  return (
    <Card testID="line">
      <View style={layout.row}>
        <View style={layout.fill}>
          <Heading>{line.productId}</Heading>
          <Text variant="caption">
            {dotted(`${entry(line.quantity)} ${t(`unit.${line.unit}`)}`, line.note)}
          </Text>
        </View>
        <RemoveLineButton id={line.id} name={line.productId} />
      </View>
      <ErrorText testID="line-error">{t('line.discontinued')}</ErrorText>
    </Card>
  );
}
