import fc from 'fast-check';
import { encodeText, telLink, whatsAppAppLink } from './links';

test.each(['+44 7700 900123', '+44-7700-900123', '+44.7700.900.123', '+447700900123'])(
  '%s is linked without its punctuation',
  (number) => {
    expect(telLink(number)).toBe('tel:+447700900123');
    expect(whatsAppAppLink(number, 'Hi')).toBe('whatsapp://send?phone=447700900123&text=Hi');
  },
);

test('any text comes out of a WhatsApp link as it went in', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const link = new URL(whatsAppAppLink('+44 7700 900123', text));
      expect(Object.fromEntries(link.searchParams)).toEqual({ phone: '447700900123', text });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('half of an emoji costs only itself', () => {
  expect(decodeURIComponent(encodeText('a\uDDF1 🧱 b\uD83E'))).toBe('a\uFFFD 🧱 b\uFFFD');
});
