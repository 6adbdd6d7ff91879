import { useRef, useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Icon } from './Icon';
import { OptionList, type ListSide } from './OptionList';
import { Text } from './Text';
import { colors, maxFontScale, radius, size } from './theme';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  value: Value;
  labelOf(value: Value): string;
  onChange(value: Value): void;
  /** The list is as wide as the button, so this must fit the longest option. */
  minWidth: number;
  testID: string;
}

/**
 * A dropdown behind a button of our own. The library's has no role for a screen reader, and would
 * open before the keyboard has gone, which misplaces the list.
 */
export function Select<Value extends string>(props: Props<Value>): ReactElement {
  const { label, values, value, labelOf, onChange, minWidth, testID } = props;
  const anchor = useRef<View>(null);
  const [side, setSide] = useState<ListSide | null>(null);
  const text = <Text maxFontSizeMultiplier={maxFontScale.compact}>{labelOf(value)}</Text>;

  if (values.every((other) => other === value)) {
    return (
      <View style={styles.fixed} testID={testID}>
        {text}
      </View>
    );
  }

  async function open(): Promise<void> {
    await KeyboardController.dismiss();
    anchor.current?.measureInWindow((_x, y, _width, height) => {
      const roomBelow = Dimensions.get('window').height - y - height;
      setSide(roomBelow > (values.length + 1) * size.touch ? 'bottom' : 'top');
    });
  }

  const textScale = Math.min(Dimensions.get('window').fontScale, maxFontScale.compact);
  return (
    <View ref={anchor} collapsable={false} style={{ minWidth: minWidth * textScale }}>
      <Touchable
        label={`${label}: ${labelOf(value)}`}
        aria-expanded={side !== null}
        onPress={open}
        style={styles.button}
        testID={testID}
      >
        {text}
        <Icon name="chevron-down" color="text" size={20} />
      </Touchable>
      {side && (
        <OptionList
          label={label}
          options={values.map((option) => ({ value: option, label: labelOf(option) }))}
          value={value}
          side={side}
          onChange={onChange}
          onClose={() => setSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 10,
    paddingRight: 4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fixed: { paddingHorizontal: 4 },
});
