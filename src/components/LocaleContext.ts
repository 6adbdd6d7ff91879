import { createContext, useContext } from 'react';
import type { Language } from '../utils/locale/language';
import { localeFor, type Locale } from '../utils/locale/locale';

export const LanguageContext = createContext<Language>('en');

export function useLocale(): Locale {
  return localeFor(useContext(LanguageContext));
}
