import type { Gazetteer } from './gazetteer';
import { isPostcode, labelOf, type Label } from './vocabulary';
import { partsOf, type Word } from './words';

/** Words that stand together, with no comma, label or number between them. */
export interface Run {
  label: Exclude<Label, 'detail' | 'filler'> | 'postcode' | 'none';
  words: Word[];
  /** The house number after it: "Giroc nr. 5" is labelled, "Unirii 5" is bare. */
  number?: 'labelled' | 'bare';
}

/** "DJ 691" is a county road, not Dolj. */
const ROAD_CLASS = /^d[njc]$/;

function isHouseNumber(word: Word | undefined): boolean {
  return word !== undefined && word.isNumber && !isPostcode(word);
}

function open(runs: Run[], label: Run['label']): void {
  runs.push({ label, words: [] });
}

function readPart(words: Word[], runs: Run[], gazetteer: Gazetteer): void {
  open(runs, 'none');
  for (let at = 0; at < words.length; at += 1) {
    const run = runs.at(-1) as Run;
    const word = words[at] as Word;
    const label = labelOf(word);
    const length = gazetteer.phraseLength(words, at);
    const opensStreet = run.label === 'street' && run.words.length === 0;
    if (length > 1) {
      // A name may hold a label or a number: "Satu Mare", "Sector 3".
      run.words.push(...words.slice(at, at + length));
      at += length - 1;
    } else if (isPostcode(word)) {
      runs.push({ label: 'postcode', words: [word] });
      open(runs, 'none');
    } else if (opensStreet && (word.isNumber || label === 'filler')) {
      run.words.push(word);
    } else if (word.isNumber) {
      run.number = 'bare';
      open(runs, 'none');
    } else if (label === 'detail') {
      run.number = 'labelled';
      open(runs, 'none');
      // The "AB" of "bl. AB" is no county.
      if ((words[at + 1]?.key.length ?? 0) <= 2 && !labelOf(words[at + 1])) at += 1;
    } else if (label === 'filler' || (ROAD_CLASS.test(word.key) && isHouseNumber(words[at + 1]))) {
      open(runs, 'none');
    } else if (label) {
      open(runs, label);
    } else if (word.key.length > 1 || run.label === 'county') {
      run.words.push(word);
    }
  }
}

export function runsOf(address: string, gazetteer: Gazetteer): Run[] {
  const runs: Run[] = [];
  for (const words of partsOf(address)) readPart(words, runs, gazetteer);
  return runs.filter(({ words }) => words.length > 0);
}
