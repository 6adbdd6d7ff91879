import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { layout, useIsNarrow } from './layout';
import { useLocale } from './LocaleContext';
import { FontScaleLimit, Text } from './Text';
import { maxFontScale, space } from './theme';

interface Props {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: Props): ReactElement {
  const { t } = useLocale();
  const narrow = useIsNarrow();
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={[layout.column, styles.header, onBack && styles.withBack]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            color="text"
            label={t('common.back')}
            onPress={onBack}
            testID="back"
          />
        )}
        <Text
          variant={narrow ? 'figure' : 'title'}
          role="heading"
          style={[styles.title, !onBack && styles.whole]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  title: { flexGrow: 1, paddingRight: space.xs },
  whole: { flexShrink: 0 },
});
