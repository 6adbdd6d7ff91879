import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/brand/icon.png';
import { cardStyles } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { rolePicked } from '../../store/settings/slice';
import { ROLES, type Role } from '../../utils/calculation/role';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../navigation/Screen';

const ICONS: Record<Role, IconName> = { customer: 'home-outline', warehouse: 'warehouse' };

export function RolePickerScreen({ navigation }: ScreenProps<'RolePicker'>): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => selectSettings(state).role);

  function pick(role: Role): void {
    dispatch(rolePicked(role));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen title={current ? t('settings.role') : 'Zidar'}>
      <ReadingPage>
        {!current && (
          <View style={styles.welcome}>
            <Image source={appIcon} accessibilityLabel="Zidar" style={styles.icon} />
            <Text variant="title" style={layout.centredText}>
              {t('role.tagline')}
            </Text>
          </View>
        )}
        <Heading>{t('role.question')}</Heading>
        {ROLES.map((role) => (
          <Touchable
            key={role}
            label={null}
            onPress={() => pick(role)}
            style={[cardStyles.card, styles.role]}
            testID={`role-${role}`}
          >
            <View style={styles.badge}>
              <Icon name={ICONS[role]} color="actionText" size={28} />
            </View>
            <View style={layout.fill}>
              <Text variant="figure">{t(`role.${role}.name`)}</Text>
              <Text variant="caption">{t(`role.${role}.purpose`)}</Text>
            </View>
            <Icon name={role === current ? 'check' : 'chevron-right'} />
          </Touchable>
        ))}
        <Text variant="caption" style={styles.footnote}>
          {t(current ? 'role.keepsData' : 'role.changeLater')}
        </Text>
      </ReadingPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  icon: { width: 88, height: 88, borderRadius: 20 },
  role: { minHeight: 96, flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.actionTint },
  footnote: { textAlign: 'center', marginBottom: space.md },
});
