import type Big from 'big.js';
import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import type { Entry } from '../numbers/entry';
import { formatDate, formatEntry, formatNumber } from './format';
import type { Language } from './language';
import { translatorFor } from './translator';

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
  return {
    language,
    t: translatorFor(language),
    number,
    entry: (entry) => formatEntry(language, entry),
    kg: (weight) => `${number(weight)} kg`,
    money: (amount) => `${number(amount, 2)} RON`,
    date: (isoTime) => formatDate(language, isoTime),
  };
});
