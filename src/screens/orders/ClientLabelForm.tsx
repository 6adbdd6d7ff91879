import { useEffect, useRef, type ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { TextPrompt } from '../../components/TextPrompt';
import type { SaveResult } from '../../store/orders/saveOrder';
import { MAX_LABEL_LENGTH, MAX_ORDERS } from '../../utils/orders/order';

interface Props {
  initial: string;
  save(label: string): Promise<SaveResult>;
  onSaved(): void;
  autoFocus?: boolean;
}

/** Asks for a client label and saves under it. After a refusal it stays, with the reason. */
export function ClientLabelForm({ save, onSaved, ...field }: Props): ReactElement {
  const { t } = useLocale();
  // Closed during a slow write, the form must not go on to replace what the user has typed since.
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);

  async function submit(label: string): Promise<string | null> {
    const result = await save(label);
    if (result !== 'saved') return t(`orders.${result}`, { max: MAX_ORDERS });
    if (open.current) onSaved();
    return null;
  }

  return (
    <TextPrompt
      {...field}
      label={t('orders.clientLabel')}
      placeholder={t('orders.labelExample')}
      maxLength={MAX_LABEL_LENGTH}
      whenEmpty={t('orders.labelNeeded')}
      onSubmit={submit}
      testID="client-label"
    />
  );
}
