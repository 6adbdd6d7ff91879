import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRole, selectSettings } from '../../store/settings/selectors';
import { languagePicked } from '../../store/settings/slice';
import { useAppNavigation } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { BusinessCard } from './BusinessCard';
import { PricingCard } from './PricingCard';

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const role = useAppSelector(selectRole);
  const language = useAppSelector((state) => selectSettings(state).language);
  const version = useAppSelector((state) => state.build.version);

  return (
    <Screen title={t('settings.title')}>
      <FormPage>
        <Card>
          <MenuItem
            icon="account-switch-outline"
            title={t('settings.role')}
            value={t(`role.${role}.name`)}
            onPress={() => navigation.navigate('RolePicker')}
            testID="change-role"
          />
        </Card>
        {role === 'warehouse' && (
          <>
            <PricingCard />
            <BusinessCard />
          </>
        )}
        <Card title={t('settings.language')}>
          <ChoiceChips
            label={t('settings.language')}
            options={[
              { value: 'device', label: t('settings.deviceLanguage') },
              { value: 'en', label: 'English' },
              { value: 'ro', label: 'Română' },
            ]}
            value={language ?? 'device'}
            onChange={(value) => dispatch(languagePicked(value === 'device' ? null : value))}
            testID="language"
          />
        </Card>
        <Text variant="caption" style={layout.centredText}>
          {t('settings.onDevice')}
        </Text>
        <Text variant="caption" style={layout.centredText} testID="version">
          {t('settings.version', { version })}
        </Text>
      </FormPage>
    </Screen>
  );
}
