import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { space } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { damageAcknowledged, writesRetried } from '../../store/storageHealth';

export function StorageBanners(): ReactElement | null {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { unwritten, damaged } = useAppSelector((state) => state.storageHealth);
  if (unwritten.length + damaged.length === 0) return null;

  const subjects = [...new Set(damaged)].map((subject) =>
    t(`storage.subject.${subject}`, { count: damaged.filter((other) => other === subject).length }),
  );
  return (
    <View style={[layout.column, styles.banners]}>
      {unwritten.length > 0 && (
        <Banner tone="error" message={t('storage.writeFailed')} testID="write-failed">
          <Chip
            title={t('common.retry')}
            onPress={() => dispatch(writesRetried())}
            testID="retry"
          />
        </Banner>
      )}
      {damaged.length > 0 && (
        <Banner
          tone="error"
          message={t('storage.damaged', { what: subjects.join(', ') })}
          testID="damaged"
        >
          <Chip title={t('common.dismiss')} onPress={() => dispatch(damageAcknowledged())} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
