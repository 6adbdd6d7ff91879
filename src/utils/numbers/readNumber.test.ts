import fc from 'fast-check';
import { forAll, hundredths } from '../../../test/support/property';
import { formatNumber } from '../locale/format';
import { toDecimal } from './decimal';
import { checkEntry } from './entry';
import { readNumber } from './readNumber';

test("a number reads the same in either language's format, with any stray spaces", () => {
  const padding = fc.constantFrom('', ' ', '\t', '\u00a0 ');
  forAll(
    fc.bigInt(0n, 10n ** 11n),
    fc.constantFrom('en', 'ro'),
    padding,
    (count, language, pad) => {
      const value = hundredths(count);
      const typed = pad + formatNumber(language, value, 2) + pad;
      expect(readNumber(typed)).toEqual({ kind: 'value', value: toDecimal(value) });
    },
  );
});

test('no text throws, and no accepted text loses a digit', () => {
  const digits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  forAll(fc.string({ unit: fc.constantFrom(...'00123456789.., -e') }), (text) => {
    const reading = readNumber(text);
    const values = reading.readings ?? (reading.value ? [reading.value] : []);
    expect(values.map(digits)).toEqual(values.map(() => digits(text)));
  });
});

test.each([
  ['1.250.000', { kind: 'value', value: '1250000' }],
  ['1 250,125', { kind: 'value', value: '1250.125' }],
  ['1.250,', { kind: 'value', value: '1250' }],
  ['1.250.5', { kind: 'notANumber' }],
  ['1 250.000,5', { kind: 'notANumber' }],
  ['9'.repeat(25), { kind: 'tooLong' }],
])('reads %s', (text, reading) => {
  expect(readNumber(text)).toEqual(reading);
});

test('typed text is questioned, and the same value set by the app is not', () => {
  expect(checkEntry({ typed: '12.375' }, { max: '100000' }).kind).toBe('ambiguous');
  expect(checkEntry('12.375', { max: '100000' })).toEqual({ kind: 'value', value: '12.375' });
});

test.each([
  ['0,0', { max: '10' }, 'zero'],
  ['0', { max: '10', allowZero: true }, 'value'],
  ['10', { max: '10' }, 'value'],
  ['10,01', { max: '10' }, 'tooLarge'],
  ['1,5', { max: '10', maxPlaces: 0 }, 'notWhole'],
  ['2,0', { max: '10', maxPlaces: 0 }, 'value'],
  ['0,125', { max: '10', maxPlaces: 2 }, 'tooPrecise'],
])('%s under %j is %s', (typed, rule, kind) => {
  expect(checkEntry({ typed }, rule).kind).toBe(kind);
});
