import { DECKS } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import { topOf, type PalletLoad, type PlacedBlock } from '../pallets/load';
import { cavitiesOf } from './cavities';
import type { Drawing } from './drawing';
import { drawSolids, type Solid } from './drawSolids';
import { timberOf } from './timber';
import { CONCRETE, type Tint } from './tints';

const LINE_MM = 8;

type TintOf = (product: Product) => Tint;

/** Like blocks that stand squarely on each other are one solid, so a tall load costs no more. */
function columnsOf(blocks: readonly PlacedBlock[], tintOf: TintOf): Solid[] {
  const columns: Solid[] = [];
  const highest = new Map<string, { product: Product; column: Solid }>();
  for (const block of blocks) {
    const { product, x, y, z, lengthMm, widthMm } = block;
    const place = `${x} ${y} ${lengthMm}`;
    const below = highest.get(place);
    if (below?.product === product && below.column.top === z) {
      below.column.joints.push(z);
      below.column.top = topOf(block);
    } else {
      const base = { x, y, lengthMm, widthMm };
      const cavities = cavitiesOf(product, base);
      const column = {
        base,
        bottom: z,
        top: topOf(block),
        joints: [],
        cavities,
        tint: tintOf(product),
      };
      columns.push(column);
      highest.set(place, { product, column });
    }
  }
  return columns;
}

/** A loaded pallet in isometric view, to scale. */
export function drawPallet(
  { size, pallet, blocks }: PalletLoad,
  { tintOf = () => CONCRETE }: { tintOf?: TintOf } = {},
): Drawing {
  return drawSolids(
    [...timberOf(DECKS[size], pallet.heightMm), ...columnsOf(blocks, tintOf)],
    LINE_MM,
  );
}
