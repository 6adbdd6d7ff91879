import flatMap from 'lodash/flatMap';
import { ABBREVIATIONS } from './vocabulary';
import { keyOf } from './words';

/** Every way to take one choice from each list, joined. */
function combinations(choices: string[][], separator: string): string[] {
  return choices.reduce((heads, tails) =>
    flatMap(heads, (head) => tails.map((tail) => head + separator + tail)),
  );
}

function withAbbreviations(key: string): string[] {
  const words = key.split(' ').map((word) => [word, ...(ABBREVIATIONS.get(word) ?? [])]);
  return [...combinations(words, ' '), ...(ABBREVIATIONS.get(key) ?? [])];
}

/** The keys under which a name is typed: "Târgu Jiu" is also "Tîrgu Jiu" and "Tg. Jiu". */
export function spellingsOf(name: string): string[] {
  const vowels = name.split(/([âî])/i).map((piece, at) => (at % 2 ? ['a', 'i'] : [piece]));
  return [...new Set(flatMap(combinations(vowels, '').map(keyOf), withAbbreviations))];
}
