import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../components/LocaleContext';
import { colors } from '../../components/theme';

export function LoadingScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      size="large"
      color={colors.action}
      aria-label={t('launch.loading')}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
