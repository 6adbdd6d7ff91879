import './pluralRules';
import type Big from 'big.js';
import { createInstance, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import memoize from 'lodash/memoize';
import type { Entry } from '../numbers/entry';
import { en } from './en';
import { formatDate, formatEntry, formatNumber } from './format';
import type { Language } from './language';
import { ro } from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The words and formats of one language. */
export interface Locale {
  language: Language;
  t: TFunction;
  number(value: Big.BigSource, places?: number): string;
  entry(entry: Entry): string;
  kg(weight: Big.BigSource): string;
  money(amount: Big.BigSource): string;
  date(isoTime: string): string;
}

export const localeFor = memoize((language: Language): Locale => {
  const number: Locale['number'] = (value, places) => formatNumber(language, value, places);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ro: { translation: ro } },
    initAsync: false,
    // Translations are plain text. The PDF escapes them where it builds its HTML.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('n', (value: Big.BigSource) => number(value));
  // A look-up costs i18next about as much as rendering the text does.
  const fixedText = memoize((key: ParseKeys) => i18n.t(key));

  return {
    language,
    t: ((key: ParseKeys, values?: TOptions) =>
      values ? i18n.t(key, values) : fixedText(key)) as TFunction,
    number,
    entry: (entry) => formatEntry(language, entry),
    kg: (weight) => `${number(weight)} kg`,
    money: (amount) => `${number(amount, 2)} RON`,
    date: (isoTime) => formatDate(language, isoTime),
  };
});
