import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout';
import type { Option } from './OptionList';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Each chip's test id is this, a dash and its value. */
  testID: string;
}

export function ChoiceChips<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, testID } = props;
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          active={option.value === value}
          icon={option.value === value ? 'check' : undefined}
          title={option.label}
          onPress={() => onChange(option.value)}
          testID={`${testID}-${option.value}`}
        />
      ))}
    </View>
  );
}
