import { en } from './en';
import { preferredLanguage } from './language';
import { localeFor } from './locale';
import { ro } from './ro';

test.each([
  [0, '0 paleți', '0 pallets'],
  [1, '1 palet', '1 pallet'],
  [2, '2 paleți', '2 pallets'],
  [20, '20 de paleți', '20 pallets'],
  [101, '101 paleți', '101 pallets'],
  [1250, '1.250 de paleți', '1,250 pallets'],
])('%i is "%s" and "%s"', (count, romanian, english) => {
  expect(localeFor('ro').t('count.pallets', { count })).toBe(romanian);
  expect(localeFor('en').t('count.pallets', { count })).toBe(english);
});

test('numbers keep every digit, and round half up', () => {
  expect(localeFor('ro').money('90071992547409.935')).toBe('90.071.992.547.409,94 RON');
  expect(localeFor('en').number('1.005', 2)).toBe('1.01');
  expect(localeFor('ro').entry('1250.375')).toBe('1250,375');
});

test.each([
  [['ro-RO'], 'ro'],
  [['hu-RO', 'ro-MD', 'en'], 'ro'],
  [['en-RO', 'ro'], 'en'],
  [['de'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(preferredLanguage(tags)).toBe(language);
});

test("a user's text is never read as a template", () => {
  const address = '$t(common.save) {{address}} $& $$';
  expect(localeFor('en').t('whatsApp.address', { address })).toBe(`Destination: ${address}`);
});

test('each Romanian text takes the same values as its English one', () => {
  const placeholders = (texts) =>
    typeof texts === 'string'
      ? (texts.match(/{{.*?}}/g) ?? []).sort()
      : Object.fromEntries(
          Object.entries(texts)
            .filter(([key]) => !/_(one|few)$/.test(key))
            .map(([key, text]) => [key, placeholders(text)]),
        );
  expect(placeholders(ro)).toEqual(placeholders(en));
});
