import times from 'lodash/times';
import type { Footprint } from '../catalog/pallet';
import type { Rect } from '../pallets/rect';
import type { Solid } from './drawSolids';
import { WOOD } from './tints';

// The proportions of a 144 mm Euro pallet.
const BOARD_SHARE_OF_HEIGHT = 22 / 144;
const DECK_BOARD_MM = 125;
const DECK_BOARD_PITCH_MM = 170;
const FOOT: Footprint = { lengthMm: 145, widthMm: 110 };

/** Where `count` pieces start when they are spread evenly from one end of a side to the other. */
function spread(count: number, pieceMm: number, sideMm: number): number[] {
  return times(count, (index) => Math.round((index * (sideMm - pieceMm)) / (count - 1)));
}

export function deckBoards({ lengthMm, widthMm }: Footprint): Rect[] {
  const starts = spread(Math.round(widthMm / DECK_BOARD_PITCH_MM), DECK_BOARD_MM, widthMm);
  return starts.map((y) => ({ x: 0, y, lengthMm, widthMm: DECK_BOARD_MM }));
}

/** The three boards that cross under the deck. */
export function bearersOf({ lengthMm, widthMm }: Footprint): Rect[] {
  const starts = spread(3, FOOT.lengthMm, lengthMm);
  return starts.map((x) => ({ x, y: 0, lengthMm: FOOT.lengthMm, widthMm }));
}

/** A wooden pallet with its deck at height 0: boards on three bearers, nine feet and three runners. */
export function timberOf(deck: Footprint, heightMm: number): Solid[] {
  const board = Math.round(heightMm * BOARD_SHARE_OF_HEIGHT);
  const bearers = bearersOf(deck);
  const ys = spread(3, FOOT.widthMm, deck.widthMm);
  const feet = bearers.flatMap(({ x }) =>
    ys.map((y) => ({ x, y, lengthMm: FOOT.lengthMm, widthMm: FOOT.widthMm })),
  );
  const runners = ys.map((y) => ({ x: 0, y, lengthMm: deck.lengthMm, widthMm: FOOT.widthMm }));
  const tier = (bases: Rect[], bottom: number, top: number): Solid[] =>
    bases.map((base) => ({ base, bottom, top, joints: [], cavities: [], tint: WOOD }));

  return [
    ...tier(deckBoards(deck), -board, 0),
    ...tier(bearers, -2 * board, -board),
    ...tier(feet, board - heightMm, -2 * board),
    ...tier(runners, -heightMm, board - heightMm),
  ];
}
