/** Half of an emoji, as a length limit can leave one. `encodeURIComponent` throws on it. */
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

/** "+44 7700 900123" as WhatsApp wants it: "447700900123". */
export function digitsOf(number: string): string {
  return number.replace(/\D/g, '');
}

/** Makes a text safe as one value of a query, where `&` or `#` would otherwise end it. */
export function encodeText(text: string): string {
  const characters = Array.from(text, (character) => character.replace(LONE_SURROGATE, '\uFFFD'));
  return encodeURIComponent(characters.join(''));
}

export function whatsAppAppLink(number: string, text: string): string {
  return `whatsapp://send?phone=${digitsOf(number)}&text=${encodeText(text)}`;
}

/** The number must begin with its country code, which the manufacturer's config ensures. */
export function telLink(number: string): string {
  return `tel:+${digitsOf(number)}`;
}
