import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { colors } from '../../components/theme';
import type { LaunchFailure } from '../../store/openStore';

interface Props {
  cause: LaunchFailure | { kind: 'crashed' };
  onRetry(): void;
}

export function StoppedScreen({ cause, onRetry }: Props): ReactElement {
  const { t } = useLocale();
  const message = cause.kind === 'badData' ? cause.faults : t(`launch.${cause.kind}.message`);
  return (
    <SafeAreaView style={styles.page}>
      <ReadingPage>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`launch.${cause.kind}.title`)}
          message={message}
        >
          <Button title={t('common.retry')} onPress={onRetry} testID="retry" />
        </EmptyState>
      </ReadingPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
