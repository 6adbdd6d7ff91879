import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { useLocale } from './LocaleContext';
import { FontScaleLimit, Text } from './Text';
import { colors, maxFontScale, radius, space } from './theme';

interface Props {
  message: string;
  actionTitle?: string;
  onAction(): void;
  onDismiss(): void;
}

export function Toast({ message, actionTitle, onAction, onDismiss }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={layout.column}>
        <View style={styles.toast} testID="toast">
          <Text color="onDark" role="alert" style={styles.message}>
            {message}
          </Text>
          {actionTitle !== undefined && (
            <Button
              variant="linkOnDark"
              title={actionTitle}
              onPress={onAction}
              testID="toast-action"
            />
          )}
          <IconButton
            icon="close"
            color="onDarkMuted"
            label={t('common.dismiss')}
            onPress={onDismiss}
            testID="toast-close"
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: {
    flex: 1,
    fontSize: 14,
    lineHeight: 19,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
});
