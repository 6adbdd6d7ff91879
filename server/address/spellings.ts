import { ABBREVIATIONS } from './vocabulary';
import { keyOf } from './words';

/** Every way to take one choice from each list, joined. */
function combinations(choices: string[][], separator: string): string[] {
  return choices.reduce((heads, tails) =>
    heads.flatMap((head) => tails.map((tail) => head + separator + tail)),
  );
}

/** The keys under which a name is typed: "Târgu Jiu" is also "Tîrgu Jiu" and "Tg. Jiu". */
export function spellingsOf(name: string): string[] {
  const vowels = name.split(/([âî])/i).map((piece, at) => (at % 2 ? ['a', 'i'] : [piece]));
  const key = keyOf(name);
  const shortened = key.split(' ').map((word) => [word, ...(ABBREVIATIONS.get(word) ?? [])]);
  return [
    ...new Set([
      ...combinations(vowels, '').map(keyOf),
      ...combinations(shortened, ' '),
      ...(ABBREVIATIONS.get(key) ?? []),
    ]),
  ];
}

/** Whether one letter added, dropped, changed or swapped with the next turns one into the other. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (a.length < b.length) return isOneSlipApart(b, a);
  if (a.length - b.length > 1 || a === b) return false;
  let start = 0;
  while (a[start] === b[start]) start += 1;
  let end = a.length - 1;
  while (end > start && a[end] === b[end - a.length + b.length]) end -= 1;
  if (end === start) return true;
  return a.length === b.length && end === start + 1 && a[start] === b[end] && a[end] === b[start];
}
