import { DECKS, type PalletSize } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import { requireLayer } from '../pallets/productLayer';
import { boundsOf, type Rect } from '../pallets/rect';
import { cavitiesOf } from './cavities';
import type { Drawing } from './drawing';
import { bearersOf, deckBoards } from './timber';
import { CONCRETE, WOOD } from './tints';

const LINE_MM = 8;

/** One layer on its deck, seen from above, with the deck's length across the page. */
export function drawLayer(product: Product, size: PalletSize): Drawing {
  const blocks = requireLayer(product, size);
  const boards = deckBoards(DECKS[size]);
  const frame = boundsOf([...boards, ...blocks]);
  const trace = (rects: readonly Rect[]): string =>
    rects
      .map(({ x, y, lengthMm, widthMm }) => {
        const corner = `${Math.round(x - frame.x) + LINE_MM} ${Math.round(y - frame.y) + LINE_MM}`;
        return `M${corner}h${lengthMm}v${widthMm}h${-lengthMm}z`;
      })
      .join('');

  return {
    width: Math.ceil(frame.lengthMm) + 2 * LINE_MM,
    height: Math.ceil(frame.widthMm) + 2 * LINE_MM,
    paths: [
      { d: trace(bearersOf(DECKS[size])), fill: WOOD.right },
      { d: trace(boards), fill: WOOD.top, stroke: WOOD.right, strokeWidth: LINE_MM / 2 },
      { d: trace(blocks), fill: CONCRETE.top, stroke: CONCRETE.line, strokeWidth: LINE_MM },
      // Paler than in the isometric view, so that the joints between blocks stand out.
      { d: trace(blocks.flatMap((block) => cavitiesOf(product, block))), fill: CONCRETE.left },
    ],
  };
}
