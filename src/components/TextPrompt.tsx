import { useState, type ReactElement } from 'react';
import { tidy } from '../utils/text/clean';
import { checkText } from '../utils/text/length';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { useLocale } from './LocaleContext';
import { TextField } from './TextField';
import { useSingleFlight } from './useSingleFlight';

interface Props {
  label: string;
  initial: string;
  maxLength: number;
  placeholder: string;
  /** The error for an empty text. Without one, the text may be empty. */
  whenEmpty?: string;
  /** Gives the reason why the text could not be taken, or null. */
  onSubmit(text: string): Promise<string | null> | null;
  autoFocus?: boolean;
  testID: string;
}

/** The body of a Sheet that asks for one line of text. */
export function TextPrompt({
  initial,
  maxLength,
  whenEmpty,
  onSubmit,
  ...field
}: Props): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  const problem = checkText(tidy(text), maxLength);
  const error =
    problem && { empty: whenEmpty, tooLong: t('common.tooLong', { max: maxLength }) }[problem];
  const [submit, busy] = useSingleFlight(async () => {
    setTried(true);
    if (!error) setRefusal(await onSubmit(tidy(text)));
  });

  return (
    <>
      <TextField
        autoFocus
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={tried || problem === 'tooLong' ? error : null}
        enterKeyHint="done"
      />
      {refusal !== null && <ErrorText testID="refusal">{refusal}</ErrorText>}
      <Button title={t('common.save')} onPress={submit} busy={busy} testID="confirm" />
    </>
  );
}
