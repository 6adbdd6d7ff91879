import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useLocale } from '../../../components/LocaleContext';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectOrdersLoading } from '../../../store/orders/selectors';
import { MatchesContext } from './useMatches';

export function MatchCount(): ReactElement {
  const { t } = useLocale();
  const { count } = useContext(MatchesContext);
  const loading = useAppSelector(selectOrdersLoading);
  return (
    <Text variant="caption" aria-live="polite" style={styles.count} testID="order-count">
      {loading ? t('launch.loading') : t('orders.found', { count })}
    </Text>
  );
}

export function NoMatch({ onShowAll }: { onShowAll(): void }): ReactElement | null {
  const { t } = useLocale();
  const { count } = useContext(MatchesContext);
  const loading = useAppSelector(selectOrdersLoading);
  if (loading || count > 0) return null;
  return (
    <EmptyState icon="magnify" title={t('orders.noMatch')} message={t('orders.noMatchHint')}>
      <Button variant="outline" title={t('orders.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ count: { paddingBottom: space.sm } });
