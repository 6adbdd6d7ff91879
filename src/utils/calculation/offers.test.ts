import fc from 'fast-check';
import { worked } from '../../../test/support/lines';
import { forAll, hundredths } from '../../../test/support/property';
import { products } from '../../../test/support/sample';
import { editLine } from './editLine';
import { keepOffer, wholePalletCounts } from './offers';

const after = (start, ...edits) =>
  edits.reduce((line, edit) => worked(editLine(line, edit), line.product), start);
const to = (unit) => ({ kind: 'unit', unit });
const wall = worked({ unit: 'm2', quantity: { typed: '12,5' } });

test('a change of unit keeps the typed number, and offers the pieces from before any such change', () => {
  const changed = after(wall, to('m3'), to('pc'));
  expect(changed.line.quantity).toEqual({ typed: '12,5' });
  expect(keepOffer(changed)).toEqual({ pieces: 125, roundsUpToPallets: null });
  expect(keepOffer(after(changed, to('pallet')))).toEqual({ pieces: 125, roundsUpToPallets: 3 });
});

test.each([
  ['an untouched line', after(worked({ unit: 'm2', touched: false }), to('m3'), to('pc'))],
  ['a return to the first unit', after(wall, to('pc'), to('m2'))],
  ['a quantity typed since', after(wall, to('pc'), { kind: 'quantity', quantity: '7' })],
  ['a count past the limit', after(worked({ unit: 'm2', quantity: '20000' }), to('pc'))],
])('nothing is offered for %s', (_name, line) => {
  expect(keepOffer(line)).toBeNull();
});

test('keeping the pieces holds the final count on a line with waste, and clears the waste', () => {
  const quantities = fc.bigInt(1n, 50_000n).map(hundredths);
  forAll(
    fc.constantFrom(...products),
    quantities,
    fc.nat(50),
    fc.constantFrom('pc', 'm3'),
    (block, quantity, waste, unit) => {
      const line = {
        unit: 'm2',
        quantity,
        wastePercent: String(waste),
        palletSize: block.allowedPallets[0],
      };
      const { pieces } = worked(line, block).figures;
      const kept = after(worked(line, block), to(unit), { kind: 'exactPieces', pieces });
      expect(kept).toMatchObject({ line: { unit, wastePercent: '0' }, figures: { pieces } });
    },
  );
});

test('a line counted in pallets takes no waste', () => {
  const { figures } = worked({ unit: 'pallet', quantity: '5', wastePercent: '10' });
  expect(figures).toMatchObject({ pieces: 300, wastePieces: 0 });
});

test.each([
  ['1121', 1140, 1080],
  ['41', 60, null],
  ['120', null, null],
  ['100000', null, 99960],
])('%s pieces fill to %s and drop to %s', (quantity, filled, dropped) => {
  expect(wholePalletCounts(worked({ quantity }))).toEqual({ filled, dropped });
});
