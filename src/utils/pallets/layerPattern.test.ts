import fc from 'fast-check';
import { layerFaults } from '../../../test/support/pallets/checker';
import { layerCases } from '../../../test/support/pallets/layerCases';
import { layerPattern } from './layerPattern';

const size = (lengthMm, widthMm) => ({ lengthMm, widthMm });
const EURO = size(1200, 800);
const SQUARE = size(1200, 1200);

const extent = (rects, start, side) => [
  Math.min(...rects.map((rect) => rect[start])),
  Math.max(...rects.map((rect) => rect[start] + rect[side])),
];

function expectLayer(deck, block, count) {
  const rects = layerPattern(deck, block, count);
  expect(rects).toHaveLength(count);
  expect(layerFaults(rects, deck, block)).toEqual([]);
  const [left, right] = extent(rects, 'x', 'lengthMm');
  const [back, front] = extent(rects, 'y', 'widthMm');
  expect(size(left + right, back + front)).toEqual(deck);
  return rects;
}

test('places the proven most of each footprint, and refuses one more', () => {
  expect(layerCases).toHaveLength(380);
  for (const { deck, block, most } of layerCases) {
    expectLayer(deck, block, most);
    expect(layerPattern(deck, block, most + 1)).toBeNull();
  }
});

test('places every smaller count too, whichever side is called the length', () => {
  fc.assert(
    fc.property(fc.constantFrom(...layerCases), fc.nat(), ({ deck, block, most }, number) => {
      expectLayer(deck, size(block.widthMm, block.lengthMm), most - (number % most));
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('holds at least as many of any block as the best two grids', () => {
  const side = fc.integer({ min: 50, max: 800 });
  fc.assert(
    fc.property(fc.constantFrom(EURO, SQUARE), side, side, (deck, a, b) => {
      const counts = Array.from(
        { length: Math.floor(1200 / a) + 1 },
        (_, columns) =>
          columns * Math.floor(deck.widthMm / b) +
          Math.floor((1200 - columns * a) / b) * Math.floor(deck.widthMm / a),
      );
      expectLayer(deck, size(a, b), Math.max(...counts));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('prefers a plain grid, then two grids, to a pinwheel', () => {
  const ways = (count) => {
    const rects = expectLayer(SQUARE, size(500, 200), count);
    return [500, 200].map((length) => rects.filter((rect) => rect.lengthMm === length));
  };
  expect(ways(12)[1]).toEqual([]);
  const [along, across] = ways(14).map((rects) => extent(rects, 'x', 'lengthMm'));
  expect(across[1]).toBe(along[0]);
});

test.each([
  [size(50, 50), 385],
  [size(53, 51), 355],
  [size(400, 200), 1e12],
  [size(400, 200), 2.5],
  [size(400, 200), -1],
  [size(1300, 200), 1],
  [size(0, 200), 1],
  [size(NaN, 200), 1],
])('finds no layer for %j × %d', (block, count) => {
  expect(layerPattern(EURO, block, count)).toBeNull();
});
