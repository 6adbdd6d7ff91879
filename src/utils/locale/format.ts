import Big from 'big.js';
import moment from 'moment';
import type { Entry } from '../numbers/entry';
import type { Language } from './language';

const CONVENTIONS: Record<Language, { decimal: string; thousands: string; date: string }> = {
  en: { decimal: '.', thousands: ',', date: 'D MMM YYYY' },
  // A numeric date, so that moment needs no locale file.
  ro: { decimal: ',', thousands: '.', date: 'DD.MM.YYYY' },
};

/**
 * Writes a number with every digit it has, or rounded half up to `places`. Not Intl.NumberFormat,
 * which on Hermes passes the value through a binary float.
 */
export function formatNumber(language: Language, value: Big.BigSource, places?: number): string {
  const { decimal, thousands } = CONVENTIONS[language];
  const [whole = '', fraction] = Big(value).toFixed(places, Big.roundHalfUp).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fraction === undefined ? grouped : grouped + decimal + fraction;
}

/** A number field's text. Thousands stay ungrouped, so that editing it raises no question. */
export function formatEntry(language: Language, entry: Entry): string {
  return typeof entry === 'string'
    ? entry.replace('.', CONVENTIONS[language].decimal)
    : entry.typed;
}

export function formatDate(language: Language, isoTime: string): string {
  return moment(new Date(isoTime)).format(CONVENTIONS[language].date);
}
