import { Resvg } from '@resvg/resvg-js';
import { randomLines, seeded } from '../../../test/support/pallets/orders';
import { randomCatalog } from '../../../test/support/pallets/randomCatalog';
import { config, product, products } from '../../../test/support/sample';
import { stackPallet } from '../pallets/load';
import { planSharing } from '../pallets/sharing';
import { drawBlock } from './drawBlock';
import { drawLayer } from './drawLayer';
import { drawPallet } from './drawPallet';
import { drawingToSvg } from './svg';
import { tintAt } from './tints';

const COS_30 = Math.cos(Math.PI / 6);
const ZOOM = 0.25;
const fullPallet = (of, size) => stackPallet(of, size, config.pallets[size], of.pcsPerPallet[size]);
const rasterise = (drawing) =>
  new Resvg(drawingToSvg(drawing), {
    fitTo: { mode: 'zoom', value: ZOOM },
    font: { loadSystemFonts: false },
  });

/** Follows the line of sight through a point of the picture to the nearest block and its face. */
function seenAt(blocks, across, down) {
  const [x, y] = [down + across / COS_30 / 2, down - across / COS_30 / 2];
  let nearest;
  for (const block of blocks) {
    const exits = {
      right: block.x + block.lengthMm - x,
      left: block.y + block.widthMm - y,
      top: block.z + block.product.heightMm,
    };
    const depth = Math.min(exits.right, exits.left, exits.top);
    if (depth > Math.max(block.x - x, block.y - y, block.z, nearest?.depth ?? 0)) {
      nearest = { block, depth, face: Object.keys(exits).find((face) => exits[face] === depth) };
    }
  }
  return nearest;
}

/** Whole-millimetre corners can leave a seam of under 1 mm in a face, which thins a pixel. */
function shows([red, green, blue, alpha], colour) {
  const expected = Buffer.from(colour.slice(1), 'hex');
  const isClose = (channel, index) => Math.abs((channel * 255) / alpha - expected[index]) <= 2;
  return alpha >= 255 * (1 - ZOOM) && [red, green, blue].every(isClose);
}

/** Compares rendered pixels with ray casting, away from the edges. */
function expectRightDepthOrder(load) {
  const kinds = [...new Set(load.blocks.map((block) => block.product))];
  const tintOf = (of) => {
    const tint = tintAt(kinds.indexOf(of));
    return { ...tint, cavity: tint.top, cavityWall: tint.top };
  };
  const drawing = drawPallet(load, { tintOf });
  const margin = drawing.paths.find((path) => path.stroke).strokeWidth;
  const { pixels, width } = rasterise({
    ...drawing,
    paths: drawing.paths.filter((path) => !path.stroke),
  }).render();
  const deckWidth = load.size === '120x80' ? 800 : 1200;
  const left = COS_30 * Math.min(-deckWidth, ...load.blocks.map((b) => b.x - b.y - b.widthMm));
  const top = Math.min(0, ...load.blocks.map((b) => (b.x + b.y) / 2 - b.z - b.product.heightMm));
  const look = (column, row) =>
    seenAt(load.blocks, left - margin + (column + 0.5) / ZOOM, top - margin + (row + 0.5) / ZOOM);

  const wrong = [];
  let compared = 0;
  for (let pixel = 0; pixel < pixels.length / 4; pixel += 211) {
    const [column, row] = [pixel % width, Math.floor(pixel / width)];
    const seen = look(column, row);
    const isInside = (near) => near?.block === seen.block && near.face === seen.face;
    if (!seen || ![-2, 2].every((a) => [-2, 2].every((b) => isInside(look(column + a, row + b)))))
      continue;
    compared++;
    const rgba = [...pixels.subarray(pixel * 4, pixel * 4 + 4)];
    if (!shows(rgba, tintOf(seen.block.product)[seen.face])) wrong.push({ column, row, rgba });
  }
  expect(compared).toBeGreaterThan(30);
  expect(wrong).toEqual([]);
}

const eachBlockApart = (load) => ({
  ...load,
  blocks: load.blocks.map((block) => ({ ...block, product: { ...block.product } })),
});

describe('depth order', () => {
  test.each([4, 5, 6, 7, 8])('is right for %d blocks in pinwheels', (pieces) => {
    const wheel = {
      ...product('wall-20'),
      lengthMm: 700,
      widthMm: 450,
      pcsPerPallet: { '120x120': 16 },
    };
    expectRightDepthOrder(
      eachBlockApart(stackPallet(wheel, '120x120', config.pallets['120x120'], pieces)),
    );
  });

  test('is right for three boxes that hide each other in a ring', () => {
    const blocks = [
      [0, 300, 0, 900, 300, 300],
      [300, 0, 0, 300, 300, 900],
      [0, 0, 300, 300, 800, 300],
    ].map(([x, y, z, lengthMm, widthMm, heightMm]) => {
      const box = { ...product('wall-20'), lengthMm, widthMm, heightMm };
      return { product: box, x, y, z, lengthMm, widthMm };
    });
    expectRightDepthOrder({ size: '120x80', pallet: config.pallets['120x80'], blocks });
  });

  test.each([1, 2, 3, 4, 5, 6])('is right for the mixed pallets of seed %d', (seed) => {
    const random = seeded(seed);
    const lines = randomLines(random, seed % 2 ? products : randomCatalog(random), 12);
    const { shared } = planSharing(lines, config.pallets);
    expect(shared).not.toEqual([]);
    shared.forEach(({ load }) => expectRightDepthOrder(load));
  });
});

test('every drawing fills its frame, in few paths of whole numbers', () => {
  const drawings = products.flatMap((each) => [
    drawBlock(each),
    ...each.allowedPallets.flatMap((size) => [
      drawPallet(fullPallet(each, size)),
      drawLayer(each, size),
    ]),
  ]);
  for (const drawing of drawings) {
    const { x, y, width, height } = rasterise(drawing).getBBox();
    const margins = [x, y, drawing.width - x - width, drawing.height - y - height];
    expect(margins.filter((margin) => margin < 0 || margin > 10)).toEqual([]);
    expect(drawing.paths.length).toBeLessThanOrEqual(10);
    expect(drawing.paths.map(({ d }) => d).join('')).toMatch(/^[Mlhvz\d -]+$/);
  }
});

test('a block is drawn at its true size', () => {
  // 400 × 200 × 250 mm: 346 + 173 across and 200 + 100 + 250 down, and 3 mm of margin all round.
  expect(drawBlock(product('wall-20'))).toMatchObject({ width: 525, height: 556 });
});

test.each([
  ['wall-20', 2],
  ['wall-30', 4],
  ['partition-10', 3],
  ['foundation-30', 2],
  ['pillar-25', 1],
])('%s has %d cavities', (id, count) => {
  const { d } = drawBlock(product(id)).paths.find(({ fill }) => fill === tintAt(0).cavity);
  expect(d.match(/M/g)).toHaveLength(count);
});

test('each of 30 products gets its own colour', () => {
  expect(new Set(Array.from({ length: 30 }, (_, index) => tintAt(index).swatch)).size).toBe(30);
});
