import type { Product } from '../catalog/product';
import { cavitiesOf } from './cavities';
import type { Drawing } from './drawing';
import { drawSolids } from './drawSolids';
import { CONCRETE } from './tints';

const LINE_MM = 3;

/** One block in isometric view, to scale. */
export function drawBlock(product: Product): Drawing {
  const base = { x: 0, y: 0, lengthMm: product.lengthMm, widthMm: product.widthMm };
  const cavities = cavitiesOf(product, base);
  const block = { base, bottom: 0, top: product.heightMm, joints: [], cavities, tint: CONCRETE };
  return drawSolids([block], LINE_MM);
}
