import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/LocaleContext';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { businessEdited } from '../../store/settings/slice';

export function BusinessCard(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Card title={t('settings.pdfHeader')}>
      <TextField
        label={t('settings.businessName')}
        placeholder={t('common.optional')}
        value={settings.businessName}
        onChangeText={(businessName) => dispatch(businessEdited({ businessName }))}
        autoCapitalize="words"
        testID="business-name"
      />
      <TextField
        label={t('settings.businessPhone')}
        placeholder={t('common.optional')}
        value={settings.businessPhone}
        onChangeText={(businessPhone) => dispatch(businessEdited({ businessPhone }))}
        inputMode="tel"
        testID="business-phone"
      />
    </Card>
  );
}
