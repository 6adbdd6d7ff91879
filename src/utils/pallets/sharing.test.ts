import fc from 'fast-check';
import { planFaults } from '../../../test/support/pallets/checker';
import { randomLines, randomOrder, seeded } from '../../../test/support/pallets/orders';
import { randomCatalog } from '../../../test/support/pallets/randomCatalog';
import { config, product, products } from '../../../test/support/sample';
import { planSharing } from './sharing';

const line = (id, pieces, palletSize = '120x80') => ({ product: product(id), palletSize, pieces });

function plan(items, pallets = config.pallets) {
  const result = planSharing(items, pallets);
  expect(planFaults(items, pallets, result)).toEqual([]);
  return result;
}

const described = ({ shared }) =>
  shared.map(
    ({ count, contents }) =>
      `${count} × ${contents.map((lot) => `${lot.pieces} ${lot.product.id}`).join(' + ')}`,
  );

const forSeeds = (numRuns, check) =>
  fc.assert(
    fc.property(fc.noBias(fc.nat()), (seed) => void check(seeded(seed))),
    { seed: 3, numRuns },
  );

test('15 lines of 70 pieces need 18 pallets, not 30', () => {
  const result = plan(Array.from({ length: 15 }, () => line('wall-20', 70)));
  expect(result).toMatchObject({ saved: 12, partPallets: 15 });
  expect(described(result)).toEqual(['2 × 60 wall-20', '1 × 30 wall-20']);
});

test('loose blocks of different heights share a pallet, however many full ones there are', () => {
  const result = plan([line('wall-20', 41), line('partition-10', 23)]);
  expect(described(result)).toEqual(['1 × 41 wall-20 + 23 partition-10']);
  expect(plan([line('wall-20', 6_000_041), line('partition-10', 23)])).toEqual(result);
});

test.each([
  ['no lines', []],
  ['full pallets', [line('wall-20', 120), line('wall-15', 80)]],
  ['different sizes', [line('wall-20', 1), line('wall-20', 1, '120x120')]],
  ['a pool that frees no pallet', [line('wall-20', 40), line('wall-20', 40)]],
  ['nearly full pallets', [line('wall-20', 59), line('wall-15', 79)]],
])('plans nothing for %s', (_, items) => {
  expect(plan(items)).toEqual({ saved: 0, partPallets: 0, replaced: [], shared: [] });
});

test.each([
  [[line('wall-30', 47), line('wall-20', 20), line('pillar-25', 12)]],
  [[line('wall-20', 55), line('wall-20', 30), line('wall-20', 20)]],
  [[line('wall-20', 55), line('wall-20', 50), line('wall-20', 10)]],
  [[line('wall-20', 59), line('wall-20', 5), line('wall-15', 5)]],
])('a part pallet that gains nothing stays out (%#)', (items) => {
  expect(plan(items)).toMatchObject({ saved: 1, replaced: [1, 2] });
});

test('copies of a product pool only while their figures agree', () => {
  const withCopy = (change) =>
    described(
      plan([
        line('wall-20', 12),
        { ...line('wall-20', 12), product: { ...product('wall-20'), ...change } },
      ]),
    );
  expect(withCopy({})).toEqual(['1 × 24 wall-20']);
  expect(withCopy({ weightKg: '19' })).toEqual(['1 × 12 wall-20 + 12 wall-20']);
});

test('a mix may weigh exactly the safe load, and no more', () => {
  const items = [line('wall-15', 6), line('wall-30', 2)];
  const savedAt = (safeLoadKg) =>
    plan(items, { ...config.pallets, '120x80': { ...config.pallets['120x80'], safeLoadKg } }).saved;
  expect([savedAt(124), savedAt(123)]).toEqual([1, 0]);
});

test('every plan for the sample catalog can be stacked', () => {
  forSeeds(200, (random) => plan(randomOrder(random, products)));
  forSeeds(10, (random) => plan(randomLines(random, products, 30)));
});

test('so can every plan for other blocks, overhangs and pallets', () => {
  forSeeds(80, (random) => {
    const pallet = { heightMm: random(100, 200), weightKg: '20', safeLoadKg: random(300, 2000) };
    plan(randomLines(random, randomCatalog(random), random(2, 14)), {
      '120x80': pallet,
      '120x120': pallet,
    });
  });
});

test('the same lines give the same pallets, in any order', () => {
  forSeeds(25, (random) => {
    const items = randomLines(random, products, random(2, 12));
    expect(plan(JSON.parse(JSON.stringify(items)).reverse()).shared).toEqual(plan(items).shared);
  });
});
