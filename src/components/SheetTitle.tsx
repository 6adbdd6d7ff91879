import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { useLocale } from './LocaleContext';
import { Text } from './Text';
import { space } from './theme';

export function SheetTitle({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant="figure" role="heading" aria-level={2} style={layout.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.cancel')} onPress={onClose} testID="cancel" />
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -space.md } });
