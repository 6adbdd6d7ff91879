import type { Footprint } from '../catalog/pallet';
import { areaOf } from './rect';

/** The most area that bars of `bar` × 1 can cover (Barnes's bound). */
function coverable(space: Footprint, bar: number): number {
  const along = space.lengthMm % bar;
  const across = space.widthMm % bar;
  return areaOf(space) - Math.min(along * across, (bar - along) * (bar - across));
}

export function gridCount(space: Footprint, block: Footprint): number {
  return Math.floor(space.lengthMm / block.lengthMm) * Math.floor(space.widthMm / block.widthMm);
}

/** A count that no pattern can pass. A block is a bundle of bars of either of its sides. */
export function layerBound(space: Footprint, block: Footprint): number {
  const area = Math.min(coverable(space, block.lengthMm), coverable(space, block.widthMm));
  return Math.floor(area / areaOf(block));
}
