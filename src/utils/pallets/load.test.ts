import { loadFaults } from '../../../test/support/pallets/checker';
import { config, product, products } from '../../../test/support/sample';
import { loadHeightMm, loadWeightKg, stackPallet } from './load';
import { productLayer } from './productLayer';

const stack = (of, pieces, size = '120x80') => stackPallet(of, size, config.pallets[size], pieces);

test('every count of every product stacks soundly on each of its sizes', () => {
  for (const each of products) {
    for (const size of each.allowedPallets) {
      for (let pieces = 1; pieces <= each.pcsPerPallet[size]; pieces++) {
        const load = stack(each, pieces, size);
        expect([load.blocks.length, loadFaults(load)]).toEqual([pieces, []]);
      }
    }
  }
});

test.each([
  ['wall-20', 60, '1135', 1394],
  ['wall-20', 41, '783.5', 1144],
  ['wall-30', 3, '92.2', 344],
])('%s × %d weighs %s kg and stands %d mm high with its pallet', (id, pieces, kg, mm) => {
  const load = stack(product(id), pieces);
  expect([loadWeightKg(load), loadHeightMm(load)]).toEqual([kg, mm]);
});

test.each([0, 61, 1.5])('refuses %d pieces on a pallet of 60', (pieces) => {
  expect(() => stack(product('wall-20'), pieces)).toThrow('holds 1 to 60');
});

test('ten 500 × 250 blocks a layer need 25 mm of overhang, also under one product id', () => {
  const fifty = { ...product('foundation-25'), pcsPerPallet: { '120x120': 50 } };
  expect(productLayer(product('foundation-25'), '120x120')).toHaveLength(8);
  expect(productLayer(fifty, '120x120')).toBeNull();
  expect(productLayer({ ...fifty, overhangMm: 24 }, '120x120')).toBeNull();
  expect(loadFaults(stack({ ...fifty, overhangMm: 25 }, 50, '120x120'))).toEqual([]);
});

test('an overhang is not used where the layer fits without it', () => {
  const plain = product('wall-15');
  expect(productLayer({ ...plain, overhangMm: 100 }, '120x80')).toEqual(
    productLayer(plain, '120x80'),
  );
});

test('a generous overhang is used only as far as the blocks stay supported', () => {
  const generous = (id, size, perLayer) => ({
    ...product(id),
    overhangMm: 100,
    pcsPerPallet: { [size]: perLayer },
    layers: { [size]: 1 },
  });
  expect(loadFaults(stack(generous('foundation-25', '120x120', 12), 12, '120x120'))).toEqual([]);
  // The outer rows would lie wholly beside the deck.
  expect(productLayer(generous('partition-10', '120x80', 28), '120x80')).toBeNull();
});
