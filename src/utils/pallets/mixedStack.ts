import sortBy from 'lodash/sortBy';
import { DECKS } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { headroomMm, milligrams, type EmptyPallet } from './capacity';
import { freePlaces, levelAt, patternPlaces } from './level';
import { placed, type Lot, type PalletLoad, type PlacedBlock } from './load';
import { areaOf, type Rect } from './rect';

/** One pallet being loaded with several products, within its weight and height. */
export class MixedStack {
  private readonly blocks: PlacedBlock[] = [];
  /** For each height that blocks can stand at, about how much of its surface is still bare. */
  private readonly bareArea = new Map<number, number>();
  private spareWeight: number;

  constructor(private readonly on: EmptyPallet) {
    this.spareWeight = milligrams(on.pallet.safeLoadKg);
    this.bareArea.set(0, areaOf(DECKS[on.size]));
  }

  /** Lays whole layers on the top, while they fit. Returns what is left of the lot. */
  addLayers({ product, pieces }: Lot): Lot {
    const { perLayer } = packingOf(product, this.on.size);
    const layers = Math.floor(this.bearable(product, pieces) / perLayer);
    const top = Math.max(...this.bareArea.keys());
    const fitting = Math.min(layers, Math.floor((headroomMm(this.on) - top) / product.heightMm));
    if (fitting <= 0) return { product, pieces };

    const places = patternPlaces(levelAt(this.on.size, this.blocks, top), product, perLayer);
    if (places.length < perLayer) return { product, pieces };
    for (let layer = 0; layer < fitting; layer++) {
      this.put(product, places, top + layer * product.heightMm);
    }
    return { product, pieces: pieces - fitting * perLayer };
  }

  /** Sets blocks wherever they can stand, lowest first. Returns what is left of the lot. */
  addLoose({ product, pieces }: Lot): Lot {
    let left = pieces;
    for (let z = 0; z + product.heightMm <= headroomMm(this.on); z = this.heightAbove(z)) {
      const wanted = this.bearable(product, left);
      if (wanted === 0) break;
      if ((this.bareArea.get(z) ?? 0) < areaOf(product) / 2) continue;
      const places = freePlaces(levelAt(this.on.size, this.blocks, z), product, wanted);
      this.put(product, places, z);
      left -= places.length;
    }
    return { product, pieces: left };
  }

  toLoad(): PalletLoad {
    const { size, pallet } = this.on;
    return { size, pallet, blocks: sortBy(this.blocks, 'z') };
  }

  private bearable(product: Product, pieces: number): number {
    return Math.min(pieces, Math.floor(this.spareWeight / milligrams(product.weightKg)));
  }

  private heightAbove(z: number): number {
    return Math.min(...Array.from(this.bareArea.keys()).filter((height) => height > z));
  }

  private put(product: Product, places: readonly Rect[], z: number): void {
    if (places.length === 0) return;
    const area = places.length * areaOf(product);
    const top = z + product.heightMm;
    for (const place of places) this.blocks.push(placed(product, place, z));
    this.bareArea.set(z, (this.bareArea.get(z) ?? 0) - area);
    this.bareArea.set(top, (this.bareArea.get(top) ?? 0) + area);
    this.spareWeight -= places.length * milligrams(product.weightKg);
  }
}
