import flatMap from 'lodash/flatMap';
import uniqWith from 'lodash/uniqWith';
import { COUNTIES, type County } from '../geo/counties';
import { FOREIGN_COUNTRIES, ROMANIA } from './countries';
import type { Gazetteer } from './gazetteer';
import { runsOf, type Run } from './runs';
import { isGenitive, isPatron, isTitle } from './vocabulary';
import { joinKeys, type Word } from './words';

/** Words of an address that may name a locality, a county or a country. */
export interface Clue {
  key: string;
  label: Exclude<Run['label'], 'street'>;
  /** The known names among the words, when the whole is not one. */
  parts: string[];
  /**
   * Why it may be a street's name instead: a bare house number follows ("Oituz 3"), a number
   * follows a common name for streets ("Traian nr. 3"), or it ends a street with no comma before
   * it ("str. Mare Giroc"), perhaps ahead of the house number ("str. Mare Giroc 3").
   */
  street?: 'numbered' | 'patron' | 'tail' | 'numberedTail';
}

/** A town has villages too, so its label counts as a commune's. */
export function namesCommune({ label }: Clue): boolean {
  return label === 'commune' || label === 'town';
}

const COUNTY_CODES = new Map(COUNTIES.map((county) => [county.code.toLowerCase(), county]));

export function countyOf(key: string, gazetteer: Gazetteer): County | undefined {
  return gazetteer.countyNamed(key) ?? COUNTY_CODES.get(key);
}

interface Phrase {
  key: string;
  isKnown: boolean;
  /** A county or a country. */
  isRegion: boolean;
}

/** Cuts words into the longest known names, and single unknown words. */
function phrasesOf(words: Word[], gazetteer: Gazetteer): Phrase[] {
  const phrases: Phrase[] = [];
  for (let at = 0; at < words.length;) {
    const length = gazetteer.phraseLength(words, at);
    const key = joinKeys(words.slice(at, (at += length || 1)));
    const isRegion = !!countyOf(key, gazetteer) || ROMANIA.has(key) || FOREIGN_COUNTRIES.has(key);
    phrases.push({ key, isKnown: length > 0 || isRegion, isRegion });
  }
  return phrases;
}

/**
 * Known names in a row are a clue each. Beside an unknown word they are one clue, because
 * "Poiana Ampoiului" is a village that we lack, not Poiana.
 */
function cluesIn(words: Word[], label: Clue['label'], gazetteer: Gazetteer): Clue[] {
  const phrases = phrasesOf(words, gazetteer);
  const clues = phrases.map(({ key }): Clue => ({ key, label: 'none', parts: [] }));
  if (phrases.some(({ isKnown }) => !isKnown)) {
    const start = label === 'county' && phrases[0]?.isRegion ? 1 : 0;
    const name = phrases.slice(start, phrases.findLastIndex(({ isRegion }) => !isRegion) + 1);
    clues.splice(start, name.length, {
      key: name.map(({ key }) => key).join(' '),
      label: 'none',
      parts: name.filter(({ isKnown }) => isKnown).map(({ key }) => key),
    });
  }
  if (clues[0]) clues[0].label = label;
  return clues;
}

/** What follows the shortest name that the street can have. */
function streetTail(words: Word[], gazetteer: Gazetteer): Word[] {
  let end = 0;
  for (const word of words) {
    const length = gazetteer.phraseLength(words, end);
    end += length || 1;
    // "Șoseaua București-Ploiești" is named after both its ends.
    if (length > 0 && words[end]?.afterHyphen) end += gazetteer.phraseLength(words, end);
    if (length > 1 || !(isTitle(word) || word.isNumber)) break;
  }
  return words.slice(end);
}

function cluesInRun({ label, words, number }: Run, gazetteer: Gazetteer): Clue[] {
  const [first, last] = [words[0], words.at(-1)] as [Word, Word];
  if (label === 'street') {
    if (words.length === 1) return [];
    const street = number ? 'numberedTail' : 'tail';
    const clues = cluesIn(streetTail(words, gazetteer), 'none', gazetteer);
    return clues.map((clue) => ({ ...clue, street }));
  }
  // English puts its labels last.
  if (last.key === 'street') return [];
  if (last.key === 'county') {
    const clues = cluesIn(words.slice(0, -1), label, gazetteer);
    return clues.map((clue) => (clue === clues.at(-1) ? { ...clue, label: 'county' } : clue));
  }

  const clues = cluesIn(words, label, gazetteer);
  if (label !== 'none' || !number) return clues;
  const numbered = clues.at(-1) as Clue;
  const opening = words.at(-numbered.key.split(' ').length) ?? first;
  const isUnknownGenitive = isGenitive(opening) && gazetteer.named(numbered.key).length === 0;
  if (isPatron(opening) || isUnknownGenitive) numbered.street = 'patron';
  else if (number === 'bare' && clues.length === 1) numbered.street = 'numbered';
  return clues;
}

export function cluesOf(address: string, gazetteer: Gazetteer): Clue[] {
  const clues = flatMap(runsOf(address, gazetteer), (run) => cluesInRun(run, gazetteer));
  // A repeat says nothing new, and clues are weighed in pairs.
  return uniqWith(clues, (a, b) => a.key === b.key && a.label === b.label && a.street === b.street);
}
