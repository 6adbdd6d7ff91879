import type { ReactElement } from 'react';
import { Text } from './components/Text';
import type { Services } from './services/types';
import { preferredLanguage } from './utils/locale/language';
import { localeFor } from './utils/locale/locale';

export function App({ services }: { services: Pick<Services, 'device'> }): ReactElement {
  const { t } = localeFor(preferredLanguage(services.device.languageTags()));
  return <Text>{t('role.tagline')}</Text>;
}
