import { keyOf } from './words';

/** Languages in which an address is likely to name its country. */
const TRANSLATORS = ['ro', 'en', 'de', 'hu', 'it', 'fr', 'es'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
);
const EVERYDAY_NAMES = ['Anglia', 'England', 'Marea Britanie', 'Olanda', 'SUA', 'UK', 'USA'];

function namesOf(code: string): string[] {
  return TRANSLATORS.flatMap((translator) => translator.of(code) ?? []);
}

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const FOREIGN_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  (code) => code !== 'RO',
);

export const ROMANIA = new Set(['RO', ...namesOf('RO')].map(keyOf));
export const FOREIGN_COUNTRIES = new Set(
  [...FOREIGN_CODES.flatMap(namesOf), ...EVERYDAY_NAMES].map(keyOf),
);
