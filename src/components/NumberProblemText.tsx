import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Locale } from '../utils/locale/locale';
import type { Decimal } from '../utils/numbers/decimal';
import type { NumberProblem } from '../utils/numbers/entry';
import { Chip } from './Chip';
import { ErrorText } from './ErrorText';
import { layout } from './layout';
import { useLocale } from './LocaleContext';

interface Props {
  problem: NumberProblem;
  /** Takes the reading that the user picked. */
  onEntry(value: Decimal): void;
  /** Names the field, where several share the row. */
  field?: string;
  testID?: string;
}

function describe({ t, entry }: Locale, problem: NumberProblem): string {
  if (problem.kind === 'tooLarge') return t('number.tooLarge', { max: problem.max });
  if (problem.kind === 'notMetres')
    return t('number.notMetres', { size: entry(problem.readings[1]) });
  return t(`number.${problem.kind}`);
}

/** Says what is wrong with a typed number, and offers its readings where it has two. */
export function NumberProblemText({ problem, onEntry, field, testID }: Props): ReactElement {
  const locale = useLocale();
  const message = describe(locale, problem);
  return (
    <View style={layout.stack}>
      <ErrorText testID={testID}>{field ? `${field}: ${message}` : message}</ErrorText>
      {'readings' in problem && (
        <View style={layout.wrap}>
          {problem.readings.map((value) => (
            <Chip
              key={value}
              active
              title={locale.entry(value) + (problem.kind === 'notMetres' ? ' m' : '')}
              onPress={() => onEntry(value)}
              testID={`reading-${value}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
