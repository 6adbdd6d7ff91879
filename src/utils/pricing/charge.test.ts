import fc from 'fast-check';
import { worked } from '../../../test/support/lines';
import { forAll, hundredths } from '../../../test/support/property';
import { billOf, chargeOf } from './charge';
import { listPriceOf } from './price';

const both = { piece: '5', pallet: '290' };

test.each([
  [{ unit: 'pallet' }, both, '580.00'],
  [{ unit: 'pallet' }, { piece: '5' }, '600.00'],
  [{ unit: 'm2' }, both, '100.00'],
  [{ unit: 'm2' }, { pallet: '290' }, undefined],
  [
    { unit: 'pallet', unitPriceOverride: { amount: '280', basis: 'pallet' } },
    { piece: '5' },
    '560.00',
  ],
  [{ unit: 'pallet', unitPriceOverride: { amount: '4.5', basis: 'piece' } }, both, '540.00'],
])('a quantity of 2 on %j at %j is worth %s', (line, price, value) => {
  expect(chargeOf(worked({ quantity: '2', ...line }, {}, price))?.value).toBe(value);
});

test('net, VAT and total equal the same sum done in bani', () => {
  const line = fc.tuple(fc.bigInt(1n, 100_000n), fc.bigInt(0n, 999_999n));
  forAll(fc.array(line, { maxLength: 30 }), fc.bigInt(0n, 30n), (lines, percent) => {
    const net = lines.reduce((total, [pieces, bani]) => total + pieces * bani, 0n);
    const vat = (net * percent + 50n) / 100n;
    const priced = lines.map(([pieces, bani]) =>
      worked({ quantity: String(pieces) }, {}, { piece: hundredths(bani) }),
    );
    expect(billOf(priced.map(chargeOf), hundredths(percent))).toMatchObject({
      net: hundredths(net),
      vat: hundredths(vat),
      total: hundredths(net + vat),
    });
  });
});

test('there is no bill with a price missing, or before a VAT rate is picked', () => {
  expect(billOf([worked({}, {}, both), worked()].map(chargeOf), '0.21')).toBeNull();
  expect(billOf([worked({}, {}, both)].map(chargeOf), null)).toBeNull();
});

test.each([
  ['9999,99', '999 999,99', { piece: '9999.99', pallet: '999999.99' }],
  ['5', '', { piece: '5', pallet: null }],
  ['10000', '', { piece: null, pallet: null }],
  ['5', '1.250', { piece: null, pallet: null }],
])('the price row "%s", "%s" gives %j', (piece, pallet, price) => {
  expect(listPriceOf({ piece: { typed: piece }, pallet: { typed: pallet } })).toEqual(price);
});
