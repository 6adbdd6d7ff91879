import fc from 'fast-check';
import { forAll, hundredths, millionths } from '../../../test/support/property';
import { product, products } from '../../../test/support/sample';
import { toPieces, toQuantity } from './convert';

const anyProduct = fc.constantFrom(...products);
const anyUnit = fc.constantFrom('pc', 'm2', 'm3');
const inUnit = (unit, { allowedPallets }) => ({ unit, palletSize: allowedPallets[0] });

test('pieces equal the same sum done in whole numbers, rounded up once after the waste', () => {
  forAll(
    anyProduct,
    anyUnit,
    fc.bigInt(1n, 10_000_000n),
    fc.bigInt(0n, 5000n),
    (block, unit, quantity, waste) => {
      const rate = millionths({ pc: '1', m2: block.pcsPerM2, m3: block.pcsPerM3 }[unit]);
      const scale = 100n * 1_000_000n * 10_000n;
      const expected = (quantity * rate * (10_000n + waste) + scale - 1n) / scale;
      expect(toPieces(hundredths(quantity), inUnit(unit, block), block, hundredths(waste))).toBe(
        Number(expected),
      );
    },
  );
});

test('converting between pc, m² and m³ never changes the piece count', () => {
  forAll(anyProduct, anyUnit, fc.integer({ min: 1, max: 100_000 }), (block, unit, pieces) => {
    const counting = inUnit(unit, block);
    expect(toPieces(toQuantity(pieces, counting, block), counting, block)).toBe(pieces);
  });
});

test.each([
  ['partition-12', 101, 'm2', '12.625'],
  ['foundation-30', 80, 'm3', '3'],
  ['wall-15', 1, 'm3', '0.01'],
  ['wall-20', 125, 'pallet', '3'],
  ['wall-20', 120, 'pallet', '2'],
  ['wall-20', 100_000, 'pc', '100000'],
  ['wall-20', 100_001, 'pc', null],
])('%s: %i pieces in %s are %s', (id, pieces, unit, quantity) => {
  expect(toQuantity(pieces, inUnit(unit, product(id)), product(id))).toBe(quantity);
});
