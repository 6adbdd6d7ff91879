import times from 'lodash/times';
import type { Product, ProductKind } from '../catalog/product';
import { moved, transposed, type Rect } from '../pallets/rect';

interface Mould {
  /** Cells along the block's length. */
  cells: number;
  /** The width from which the block has two rows of cells. */
  twoRowsFromMm: number;
  /** The outer shell and the webs between cells. */
  shellMm: number;
}

const MOULDS: Record<ProductKind, Mould> = {
  wall: { cells: 2, twoRowsFromMm: 240, shellMm: 36 },
  partition: { cells: 3, twoRowsFromMm: Infinity, shellMm: 28 },
  foundation: { cells: 2, twoRowsFromMm: Infinity, shellMm: 32 },
  pillar: { cells: 1, twoRowsFromMm: Infinity, shellMm: 40 },
};

/** The openings in the top of a block that stands on `place`, turned either way. */
export function cavitiesOf(product: Product, place: Rect): Rect[] {
  const { cells, twoRowsFromMm, shellMm } = MOULDS[product.kind];
  const rows = product.widthMm >= twoRowsFromMm ? 2 : 1;
  // A small block gets a thinner shell, so that its cells stay open.
  const shell = Math.min(shellMm, product.widthMm / 4, product.lengthMm / (2 * cells + 2));
  const lengthMm = (product.lengthMm - shell) / cells - shell;
  const widthMm = (product.widthMm - shell) / rows - shell;

  return times(cells * rows, (index) => {
    const cell = {
      x: Math.round(shell + (index % cells) * (lengthMm + shell)),
      y: Math.round(shell + Math.floor(index / cells) * (widthMm + shell)),
      lengthMm: Math.round(lengthMm),
      widthMm: Math.round(widthMm),
    };
    return moved(place.lengthMm === product.lengthMm ? cell : transposed(cell), place.x, place.y);
  });
}
