import type { ReactElement } from 'react';
import { ErrorText } from '../../../components/ErrorText';
import { useLocale } from '../../../components/LocaleContext';
import { NumberProblemText } from '../../../components/NumberProblemText';
import type { InvalidLine } from '../../../utils/calculation/workedLine';
import { useEditLine } from './useEditLine';

export function LineProblem({ worked: { line, problem } }: { worked: InvalidLine }): ReactElement {
  const { t } = useLocale();
  const edit = useEditLine(line.id);
  if (problem.kind === 'palletWithdrawn' || problem.kind === 'notWhole') {
    return <ErrorText testID="line-error">{t(`line.${problem.kind}`)}</ErrorText>;
  }
  return (
    <NumberProblemText
      problem={problem}
      onEntry={(quantity) => edit({ kind: 'quantity', quantity })}
      testID="line-error"
    />
  );
}
