/** One line of text, without stray spaces. */
export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** The form in which texts are compared: "Ștefan", "Ştefan" and " STEFAN" are all "stefan". */
export function fold(text: string): string {
  return tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
