export interface Word {
  /** In lower case and without diacritics. */
  plain: string;
  /** The same without its article, so that "Podul" meets "Podu" and "Roșiorii" "Roșiori". */
  key: string;
  afterHyphen: boolean;
}

const PART_BREAK = /[,;|/()\n]/;
// Digits keep the letters after them ("12A") but not those before ("nr12", "sector3").
const WORD_OR_HYPHEN = /\d[\p{L}\d]*|\p{L}+|-/gu;

function plainText(text: string): string {
  return (
    text
      .toLowerCase()
      // What ș and ț turn into in text that passed through an old code page.
      .replace(/[ºªþ]/g, (letter) => (letter === 'þ' ? 't' : 's'))
      .normalize('NFKD')
      .replace(/[\p{M}\p{Cf}]/gu, '')
  );
}

function wordsIn(part: string): Word[] {
  const words: Word[] = [];
  let afterHyphen = false;
  for (const plain of part.match(WORD_OR_HYPHEN) ?? []) {
    if (plain !== '-') {
      const hasArticle = plain.length > 3 && (plain.endsWith('ul') || plain.endsWith('ii'));
      words.push({ plain, key: hasArticle ? plain.slice(0, -1) : plain, afterHyphen });
    }
    afterHyphen = plain === '-';
  }
  return words;
}

/** The words of each part of an address, between its commas. */
export function partsOf(address: string): Word[][] {
  return plainText(address).split(PART_BREAK).map(wordsIn);
}

export function joinKeys(words: Word[]): string {
  return words.reduce((keys, { key }) => (keys ? `${keys} ${key}` : key), '');
}

/** The form in which names are compared: "Târgu-Mureş" is "targu mures". */
export function keyOf(name: string): string {
  return joinKeys(wordsIn(plainText(name)));
}
