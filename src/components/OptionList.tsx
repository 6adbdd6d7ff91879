import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Icon } from './Icon';
import { FontScaleLimit, Text } from './Text';
import { colors, maxFontScale, radius, size } from './theme';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export type ListSide = 'top' | 'bottom';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  side: ListSide;
  onChange(value: Value): void;
  onClose(): void;
}

/** The open list of a Select. It lies over the Select's button, to take its place and width. */
export function OptionList<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, side, onChange, onClose } = props;
  const dropdown = useRef<IDropdownRef>(null);
  const [items] = useState(() =>
    options.map((option) => ({ ...option, testID: `option-${option.value}` })),
  );
  useEffect(() => dropdown.current?.open(), []);

  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <Dropdown
        ref={dropdown}
        data={items}
        value={value}
        labelField="label"
        valueField="value"
        itemTestIDField="testID"
        accessibilityLabel={label}
        placeholder=""
        onChange={(item: Option<Value>) => onChange(item.value)}
        onBlur={onClose}
        dropdownPosition={side}
        mode="auto"
        inverted={false}
        autoScroll={false}
        activeColor={colors.actionTint}
        style={styles.anchor}
        containerStyle={styles.list}
        flatListProps={{ role: 'radiogroup' }}
        renderRightIcon={() => null}
        renderItem={(item: Option<Value>, selected = false) => (
          <View role="radio" aria-checked={selected} style={styles.option}>
            <Text>{item.label}</Text>
            {selected && <Icon name="check" color="actionText" size={16} />}
          </View>
        )}
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, opacity: 0 },
  list: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  option: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 10,
    paddingRight: 6,
  },
});
