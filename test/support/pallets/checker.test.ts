import { planSharing } from '../../../src/utils/pallets/sharing';
import { config, product } from '../sample';
import { loadFaults, planFaults } from './checker';

const block = (change) => ({
  product: product('wall-20'),
  x: 0,
  y: 0,
  z: 0,
  lengthMm: 400,
  widthMm: 200,
  ...change,
});
const other = (change) => ({ x: 400, product: { ...product('wall-20'), ...change } });

test.each([
  [[], { x: 80, z: 250 }],
  [['unsupported'], { x: 81, z: 250 }],
  [['unsupported'], { z: 251 }],
  [['overlap'], { x: 399 }],
  [['off the deck'], { x: 801 }],
  [['not upright'], { x: 400, widthMm: 250 }],
  [['too heavy'], other({ weightKg: '1481.6' })],
  [['too high'], other({ heightMm: 1357 })],
])('the checker finds %j in a load', (faults, change) => {
  const blocks = [block(), block(change)];
  expect(loadFaults({ size: '120x80', pallet: config.pallets['120x80'], blocks })).toEqual(faults);
});

test('the checker misses no lost piece', () => {
  const order = (pieces) =>
    ['wall-20', 'wall-15'].map((id) => ({ product: product(id), palletSize: '120x80', pieces }));
  const plan = planSharing(order(5), config.pallets);
  expect(planFaults(order(6), config.pallets, plan)).toEqual(['pieces lost or doubled']);
});
