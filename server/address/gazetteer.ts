import { COUNTIES, type County } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import { FOREIGN_COUNTRIES } from './countries';
import { add } from './multimap';
import { isOneSlipApart, SlipIndex, type Named } from './slips';
import { spellingsOf } from './spellings';
import { keyOf, type Word } from './words';

/** The data does not tell towns from communes, so size stands in for rank. */
export function isTown({ population }: Locality): boolean {
  return population >= 10_000;
}

export function isCity({ population }: Locality): boolean {
  return population >= 30_000;
}

/** "Nicolae Bălcescu" as "N. Bălcescu", and the town "Sighetu Marmației" as "Sighetu". */
function shortForms(locality: Locality): string[] {
  const [first = '', ...rest] = locality.name.split(/[ -]/);
  if (rest.length === 0 || /\d/.test(locality.name)) return [];
  return [[first[0], ...rest].join(' '), ...(isCity(locality) ? [first] : [])];
}

/** Without the article that a name gains before another word: Moftin, Moftinu Mic. */
function stem(word: string): string {
  return word.replace(/(u|le)$/, '');
}

interface Phrase {
  isName: boolean;
  continues: boolean;
}

/** The names of localities and counties, indexed by key. */
export class Gazetteer {
  private readonly byName = new Map<string, Locality[]>();
  private readonly byAlias = new Map<string, Locality[]>();
  private readonly byFirstWord = new Map<string, Locality[]>();
  private readonly seats = new Map<number, Locality>();
  private readonly countiesByName = new Map<string, County>();
  /** Each known name, and each run of words that a longer one begins with. */
  private readonly phrases = new Map<string, Phrase>();
  private readonly slips = new SlipIndex();

  constructor(localities: Locality[]) {
    const ranked = localities.toSorted((a, b) => +b.seat - +a.seat || b.population - a.population);
    for (const locality of ranked) this.addLocality(locality);
    for (const county of COUNTIES) {
      for (const key of spellingsOf(county.name)) this.countiesByName.set(key, county);
    }
    for (const keys of [this.byName, this.byAlias, this.countiesByName, FOREIGN_COUNTRIES]) {
      for (const key of keys.keys()) this.addPhrase(key);
    }
  }

  private addLocality(locality: Locality): void {
    if (!this.seats.has(locality.commune)) this.seats.set(locality.commune, locality);
    for (const key of spellingsOf(locality.name)) {
      add(this.byName, key, locality);
      this.slips.add(key, locality, this.isSeat(locality));
    }
    add(this.byFirstWord, stem(keyOf(locality.name).split(' ')[0] ?? ''), locality);
    for (const alias of [...locality.aliases, ...shortForms(locality)]) {
      add(this.byAlias, keyOf(alias), locality);
    }
  }

  private phrase(key: string): Phrase {
    const phrase = this.phrases.get(key) ?? { isName: false, continues: false };
    this.phrases.set(key, phrase);
    return phrase;
  }

  private addPhrase(key: string): void {
    this.phrase(key).isName = true;
    for (let space = key.indexOf(' '); space > 0; space = key.indexOf(' ', space + 1)) {
      this.phrase(key.slice(0, space)).continues = true;
    }
  }

  /** How many words from `start` make the longest name of a locality, county or country. */
  phraseLength(words: Word[], start: number): number {
    let length = 0;
    let key = '';
    for (let at = start; at < words.length; at += 1) {
      key += (key && ' ') + words[at]?.key;
      const phrase = this.phrases.get(key);
      if (phrase?.isName) length = at - start + 1;
      if (!phrase?.continues) break;
    }
    return length;
  }

  named(key: string): Locality[] {
    return this.byName.get(key) ?? [];
  }

  /** By a former, foreign or shortened name. */
  aliased(key: string): Locality[] {
    return this.byAlias.get(key) ?? [];
  }

  beginningWith(word: string): Locality[] {
    return this.byFirstWord.get(stem(word)) ?? [];
  }

  /** One slip away: any locality in the given counties or, given none, a large one anywhere. */
  nearlyNamed(key: string, counties: County[]): Named[] {
    return this.slips.near(key, counties);
  }

  /** Where the data marks no seat, the commune's largest village stands in. */
  seatOf(locality: Locality): Locality {
    return this.seats.get(locality.commune) ?? locality;
  }

  isSeat(locality: Locality): boolean {
    return this.seatOf(locality) === locality;
  }

  /** Also true of every village of a commune whose seat the data does not mark. */
  mayBeSeat(locality: Locality): boolean {
    return locality.seat || !this.seatOf(locality).seat;
  }

  countyNamed(key: string): County | undefined {
    return this.countiesByName.get(key);
  }

  /** What follows "jud." when it is no county's name: "Caraș", "Timișoara" or "Timiss". */
  countiesLike(key: string): County[] {
    const cities = this.named(key).filter(isCity);
    if (cities.length > 0) return cities.map(({ county }) => county);
    return [...this.countiesByName]
      .filter(([name]) => name.startsWith(`${key} `) || isOneSlipApart(key, name))
      .map(([, county]) => county);
  }
}
