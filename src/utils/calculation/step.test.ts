import fc from 'fast-check';
import { forAll, hundredths } from '../../../test/support/property';
import { checkEntry } from '../numbers/entry';
import { quantityRule, UNITS } from './line';
import { stepQuantity } from './step';

test('a step never leads out of the valid range', () => {
  const text = fc.oneof(fc.bigInt(0n, 10_000_500n).map(hundredths), fc.string());
  forAll(text, fc.constantFrom(...UNITS), fc.constantFrom(1, -1), (typed, unit, step) => {
    const next = stepQuantity({ typed }, unit, step);
    fc.pre(next !== null);
    expect(checkEntry(next, quantityRule(unit)).kind).toBe('value');
  });
});

test.each([
  ['1', 'pc', -1, null],
  ['100000', 'pc', 1, null],
  ['250000', 'pc', -1, '100000'],
  ['', 'm2', 1, '1'],
  ['1,5', 'pallet', 1, '2'],
  ['1,5', 'pallet', -1, '1'],
  ['1.250', 'm2', 1, null],
])('"%s" %s stepped by %i is %s', (typed, unit, step, next) => {
  expect(stepQuantity({ typed }, unit, step)).toBe(next);
});
