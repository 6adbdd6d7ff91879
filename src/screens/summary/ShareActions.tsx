import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { DOUBLE_TAP_MS, useSingleFlight } from '../../components/useSingleFlight';
import { useAppDispatch } from '../../store/hooks';
import { requestQuote, sharePdf } from '../../store/quote/thunks';
import type { Quote } from '../../utils/quote/quote';
import { useAppNavigation } from '../navigation/routes';
import { CallSalesButton } from './CallSalesButton';

type Channel = 'pdf' | 'whatsApp';

export function ShareActions({
  quote,
  omitted,
}: {
  quote: Quote;
  omitted: string[];
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState<Channel | null>(null);
  const [pdf, makingPdf] = useSingleFlight(() => dispatch(sharePdf(quote, locale)), DOUBLE_TAP_MS);
  const [whatsApp] = useSingleFlight(
    () => quote.role === 'customer' && dispatch(requestQuote(quote, locale)),
    DOUBLE_TAP_MS,
  );

  function send(channel: Channel): void {
    setAsking(null);
    void { pdf, whatsApp }[channel]();
  }
  const share = omitted.length > 0 ? setAsking : send;

  // Asked in the bar, not in a modal: iOS cannot open its share sheet while a modal is closing.
  // The answers stand above where the buttons were, so that a double tap gives none.
  if (asking) {
    return (
      <>
        <ErrorText onDark>{t('summary.shareShort', { count: omitted.length })}</ErrorText>
        <Text variant="caption" color="onDark" numberOfLines={3}>
          {omitted.join('\n')}
        </Text>
        <Button
          variant="onDark"
          title={t('summary.shareAnyway')}
          onPress={() => send(asking)}
          testID="confirm"
        />
        <Button title={t('summary.fixFirst')} onPress={navigation.goBack} testID="fix-lines" />
        <Button
          variant="onDark"
          title={t('common.cancel')}
          onPress={() => setAsking(null)}
          testID="cancel"
        />
      </>
    );
  }

  const disabled = quote.lines.length === 0;
  const isCustomer = quote.role === 'customer';
  return (
    <>
      <View style={layout.wrap}>
        <Button
          grow
          variant={isCustomer ? 'onDark' : 'primary'}
          icon="file-document-outline"
          title={t('summary.pdf')}
          busy={makingPdf}
          disabled={disabled}
          onPress={() => share('pdf')}
          testID="pdf"
        />
        {isCustomer && <CallSalesButton grow variant="onDark" />}
      </View>
      {isCustomer && (
        <Button
          icon="whatsapp"
          title={t('summary.whatsApp')}
          disabled={disabled}
          onPress={() => share('whatsApp')}
          testID="whatsapp"
        />
      )}
    </>
  );
}
