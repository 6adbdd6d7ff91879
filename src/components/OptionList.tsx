import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Icon } from './Icon';
import { useLocale } from './LocaleContext';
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
  const { t } = useLocale();
  const dropdown = useRef<IDropdownRef>(null);
  const [items] = useState(() =>
    options.map((option) => ({
      ...option,
      testID: `option-${option.value}`,
      // On a phone, the library's own wrapper hides the radio inside from a screen reader.
      spoken:
        option.value === value ? t('common.selected', { option: option.label }) : option.label,
    })),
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
        itemAccessibilityLabelField="spoken"
        accessibilityLabel={label}
        placeholder={label}
        onChange={(item: Option<Value>) => onChange(item.value)}
        onBlur={onClose}
        dropdownPosition={side}
        mode="auto"
        inverted={false}
        autoScroll={false}
        activeColor={colors.actionTint}
        style={styles.anchor}
        containerStyle={styles.list}
        flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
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

// The library moves its list down by Android's status bar, which edge-to-edge already counts.
const LIFT = StatusBar.currentHeight ?? 0;

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: -LIFT, right: 0, bottom: LIFT, left: 0, opacity: 0 },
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
    paddingLeft: 8,
    paddingRight: 2,
  },
});
