export interface Word {
  /** In lower case and without diacritics. */
  plain: string;
  /** The same without its article, so that "Podul" meets "Podu" and "Roșiorii" "Roșiori". */
  key: string;
  /** Begins with a digit. */
  isNumber: boolean;
  afterHyphen: boolean;
}

// A word, a hyphen or a break between parts. Digits keep the letters after them ("12A") but not
// those before ("nr12", "sector3").
const TOKEN = /\d\w*|[a-z_]+|[-,;|/()\n]/g;
const WORD_CHARACTER = /\w/;

/** A character in plain ASCII. Letters that have no such form become "_", and marks nothing. */
function plainCharacter(character: string): string {
  return (
    character
      .toLowerCase()
      // What ș and ț turn into in text that passed through an old code page.
      .replace(/[ºª]/, 's')
      .replace('þ', 't')
      .normalize('NFKD')
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(/(?![a-z])\p{L}/gu, '_')
      .replace(/[^\n -~]/g, ' ')
  );
}

/** Filled as characters are met: normalising each whole address was the slowest step of a request. */
const PLAIN_CODES = new Int8Array(0x10000).fill(-1);

function plainText(text: string): string {
  const codes: number[] = [];
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (PLAIN_CODES[code] === -1)
      PLAIN_CODES[code] = plainCharacter(text.charAt(at)).codePointAt(0) ?? 0;
    const plain = PLAIN_CODES[code];
    if (plain) codes.push(plain);
  }
  return String.fromCharCode(...codes);
}

function wordOf(plain: string, afterHyphen: boolean): Word {
  const hasArticle = plain.length > 3 && (plain.endsWith('ul') || plain.endsWith('ii'));
  const key = hasArticle ? plain.slice(0, -1) : plain;
  return { plain, key, isNumber: plain.charAt(0) <= '9', afterHyphen };
}

/** The words of each part of an address, between its commas. */
export function partsOf(address: string): Word[][] {
  let words: Word[] = [];
  const parts = [words];
  let afterHyphen = false;
  for (const token of plainText(address).match(TOKEN) ?? []) {
    if (token.length > 1 || WORD_CHARACTER.test(token)) words.push(wordOf(token, afterHyphen));
    else if (token !== '-') parts.push((words = []));
    afterHyphen = token === '-';
  }
  return parts;
}

export function joinKeys(words: Word[]): string {
  return words.reduce((keys, { key }) => (keys ? `${keys} ${key}` : key), '');
}

/** The form in which names are compared: "Târgu-Mureş" is "targu mures". */
export function keyOf(name: string): string {
  return joinKeys(partsOf(name).flat());
}
