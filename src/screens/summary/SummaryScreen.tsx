import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQuote } from '../../store/quote/selectors';
import { readClock } from '../../store/quote/thunks';
import { wordQuote } from '../../utils/quote/wording';
import { Screen } from '../navigation/Screen';
import { ShareActions } from './ShareActions';
import { SummaryLines } from './SummaryLines';

export function SummaryScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const [now] = useState(() => dispatch(readClock()));
  const quote = useAppSelector((state) => selectQuote(state, now));
  const { title, date, lines, omitted, sections } = useMemo(
    () => wordQuote(quote, locale),
    [quote, locale],
  );

  return (
    <Screen title={t('summary.title')} footer={<ShareActions quote={quote} omitted={omitted} />}>
      <ReadingPage testID="summary">
        <View style={layout.spread}>
          <Text variant="heading">
            {(quote.role === 'warehouse' && quote.clientLabel) || title}
          </Text>
          <Text color="muted">{date}</Text>
        </View>
        {omitted.length > 0 && (
          <Banner
            tone="error"
            message={t('summary.omitted', { count: omitted.length })}
            testID="omitted"
          >
            <Text variant="label">{omitted.join('\n')}</Text>
          </Banner>
        )}
        {lines.length > 0 && <SummaryLines lines={lines} />}
        {sections.map((section) => (
          <Card key={section.title} title={section.title}>
            <FactList facts={section.facts} />
            {section.note !== undefined && <Text variant="caption">{section.note}</Text>}
          </Card>
        ))}
      </ReadingPage>
    </Screen>
  );
}
