import fc from 'fast-check';
import { worked } from '../../../test/support/lines';
import { forAll, millionths } from '../../../test/support/property';
import { config, products } from '../../../test/support/sample';
import { measuresOf } from './measures';
import { totalsOf, weightWithPallets } from './totals';

const anyLine = fc.record({ block: fc.constantFrom(...products), pieces: fc.nat(100_000) });
const add = (values) => values.reduce((total, value) => total + BigInt(value), 0n);

test('totals are the sums of the valid lines', () => {
  forAll(fc.array(anyLine, { maxLength: 30 }), (lines) => {
    const totals = totalsOf(
      lines.map(({ block, pieces }) =>
        worked({ quantity: String(pieces), palletSize: block.allowedPallets[0] }, block),
      ),
    );
    const pallets = lines.map(({ block, pieces }) =>
      Math.ceil(pieces / block.pcsPerPallet[block.allowedPallets[0]]),
    );
    const weights = lines.map(({ block, pieces }) => millionths(block.weightKg) * BigInt(pieces));
    expect(BigInt(totals.pieces)).toBe(add(lines.map(({ pieces }) => pieces)));
    expect(millionths(totals.weightKg)).toBe(add(weights));
    expect(add(totals.pallets.map(({ count }) => count))).toBe(add(pallets));
    expect(totals.palletsToShip).toBe(Number(add(pallets)));
    expect(totals.linesLeftOut).toBe(lines.filter(({ pieces }) => pieces === 0).length);
  });
});

test('total area is rounded once, on the exact sum', () => {
  const line = (pieces, pcsPerM2) => worked({ quantity: String(pieces) }, { pcsPerM2 });
  expect(measuresOf([line(101, '8'), line(101, '8')]).m2).toBe('25.25');
  // 1/3 + 1/24 is exactly 0.375, though neither term ends.
  expect(measuresOf([line(1, '3'), line(1, '24')]).m2).toBe('0.38');
});

test('pallets are counted for each size, and each adds its own weight', () => {
  const totals = totalsOf([
    worked({ quantity: '130' }),
    worked({ quantity: '130', palletSize: '120x120' }),
  ]);
  expect(totals.pallets).toEqual([
    { size: '120x80', count: 3 },
    { size: '120x120', count: 2 },
  ]);
  expect(weightWithPallets(totals, config.pallets)).toBe('4955');
});
