import { keyOf, type Word } from './words';

/** What a label says the words after it are. */
export type Label =
  'village' | 'locality' | 'commune' | 'town' | 'near' | 'county' | 'street' | 'detail' | 'filler';

const LABEL_WORDS: Record<Label, string> = {
  village: 'sat satul satului',
  locality: 'loc localitate localitatea localitatii statiunea',
  commune: 'com comuna comunei',
  town: 'or ors oras orasul orasului mun municipiul municipiului',
  near: 'langa linga',
  county: 'jud judet judetul judetului',
  street: `str strada stradela strazii bd bdul bld blv blvd bul bulevard bulevardul dul cal calea sos
    soseaua al aleea intr intrarea piata pta ta spl splai splaiul drum drumul fdt ulita
    prel prelungirea pasaj pasajul cart cartier cartierul zona via`,
  detail: 'nr no numar numarul bl bloc blocul sc scara ap apt apartament et etaj etajul km corp',
  filler: 'adresa cod codul postal cp fn primaria centru livrare la in din',
};

function keysOf(list: string): string[] {
  return list.split(/\s+/).map(keyOf);
}

// "b-dul" and "p-ța" are two words each, and are known by the second.
const LABELS = new Map(
  Object.entries(LABEL_WORDS).flatMap(([label, list]) =>
    keysOf(list).map((key) => [key, label as Label] as const),
  ),
);

export function labelOf(word: Word | undefined): Label | undefined {
  return word && LABELS.get(word.key);
}

/** Words that open a street's name without completing it: "General" in "General Dragalina". */
const TITLES = new Set(
  keysOf(`general gen gral maresal amiral colonel col maior capitan cpt locotenent lt sergent erou
    doctor dr profesor prof inginer ing poet poetul pictor preot episcop mitropolit imparatul regele
    regina domnitor voievod sf sfantul sfanta valea dealul`),
);

export function isTitle({ key }: Word): boolean {
  return TITLES.has(key);
}

/** First words of the people, dates and ideals after which both streets and villages are named. */
const PATRONS = new Set(
  keysOf(`1 23 alexandru andrei aurel avram bogdan closca constantin costache crisan cuza decebal
    dimitrie dragos george gheorghe grivita horea horia independenta ion libertatea mihai mihail
    mircea negru nicolae ovidiu petru radu stefan traian tudor unirea vasile victoria vlad`),
);

export function isPatron({ key }: Word): boolean {
  return PATRONS.has(key);
}

/** Most streets are named in the genitive: "Aradului", "Florilor", "Unirii". */
export function isGenitive({ plain }: Word): boolean {
  return /(lui|lor|ei|ii)$/.test(plain);
}

export function isPostcode({ key }: Word): boolean {
  return key.length === 6 && /^\d+$/.test(key);
}

/** How long names, or their words, are shortened: "Tg. Mureș", "Rm. Vâlcea", "C-lung". */
export const ABBREVIATIONS = new Map([
  ['targu', ['tg']],
  ['sfantu', ['sf', 'sft']],
  ['ramnicu', ['rm']],
  ['turnu', ['tr', 't']],
  ['drobeta', ['dr']],
  ['gheorghe', ['gh']],
  ['campulung', ['c lung']],
  ['bucuresti', ['buc']],
  ['sector', ['sect', 'sec']],
  ['cluj napoca', ['cluj']],
  ['drobeta turnu severin', ['severin', 'tr severin']],
]);
