import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { packingOf, type Product } from '../catalog/product';
import { headroomMm, milligrams, type EmptyPallet } from './capacity';
import { freePlaces, patternPlaces, type Level } from './level';
import { placed, topOf, type Lot, type PalletLoad, type PlacedBlock } from './load';
import { deckWithOverhang } from './productLayer';
import { areaOf, type Rect } from './rect';
import { firmPart, mostOn } from './support';

/** The deck, or all the tops at one height. */
interface Surface {
  z: number;
  supports: Rect[];
  /** About how much of it carries nothing yet. */
  bareArea: number;
}

/** One pallet being loaded with several products, within its weight and height. */
export class MixedStack {
  /** The blocks that are not part of a whole layer. */
  oddPieces = 0;
  private readonly blocks: PlacedBlock[] = [];
  /** Lowest first. A whole layer closes those under it, or thin towers would grow up its sides. */
  private surfaces: Surface[];
  private spareWeight: number;

  constructor(private readonly on: EmptyPallet) {
    const deck = deckWithOverhang(on.size);
    this.surfaces = [{ z: 0, supports: [deck], bareArea: areaOf(deck) }];
    this.spareWeight = milligrams(on.pallet.safeLoadKg);
  }

  /** Lays whole layers on the top, while they fit. Returns what is left of the lot. */
  addLayers({ product, pieces }: Lot): Lot {
    const { perLayer } = packingOf(product, this.on.size);
    const surface = this.surfaces[this.surfaces.length - 1];
    if (!surface || this.allowance(product, pieces, surface) < perLayer) return { product, pieces };

    const places = patternPlaces(this.levelOf(surface), product, perLayer);
    if (places.length < perLayer) return { product, pieces };
    return { product, pieces: pieces - this.raise({ product, pieces }, places, surface) };
  }

  /** Sets blocks wherever they can stand, lowest first. Returns what is left of the lot. */
  addLoose({ product, pieces }: Lot): Lot {
    let left = pieces;
    for (let surface = this.surfaces[0]; surface && left > 0; surface = this.above(surface.z)) {
      const wanted = this.allowance(product, left, surface);
      const places = wanted > 0 ? freePlaces(this.levelOf(surface), product, wanted) : [];
      if (places.length > 0) left -= this.raise({ product, pieces: left }, places, surface);
    }
    return { product, pieces: left };
  }

  toLoad(): PalletLoad {
    return { size: this.on.size, pallet: this.on.pallet, blocks: sortBy(this.blocks, 'z') };
  }

  private above(z: number): Surface | undefined {
    return this.surfaces.find((surface) => surface.z > z);
  }

  private levelOf({ z, supports }: Surface): Level {
    return {
      size: this.on.size,
      supports,
      obstacles: this.blocks.filter((block) => topOf(block) > z),
    };
  }

  private bearable(product: Product, pieces: number): number {
    return Math.min(pieces, Math.floor(this.spareWeight / milligrams(product.weightKg)));
  }

  /** The most pieces that height, weight and area leave room for on a surface. */
  private allowance(product: Product, pieces: number, { z, bareArea }: Surface): number {
    if (z + product.heightMm > headroomMm(this.on)) return 0;
    return Math.min(this.bearable(product, pieces), mostOn(bareArea, product));
  }

  /** Builds equal columns on the places, until they come level with other tops. Returns the pieces used. */
  private raise({ product, pieces }: Lot, places: readonly Rect[], from: Surface): number {
    const most = this.bearable(product, pieces);
    let z = from.z;
    let used = 0;
    let met: Surface | undefined;
    while (!met && used + places.length <= most && z + product.heightMm <= headroomMm(this.on)) {
      for (const place of places) this.blocks.push(placed(product, place, z));
      used += places.length;
      z += product.heightMm;
      met = this.surfaces.find((surface) => surface.z === z);
    }
    this.spareWeight -= used * milligrams(product.weightKg);

    const top = met ?? { z, supports: [], bareArea: 0 };
    if (!met) this.surfaces.splice(sortedIndexBy(this.surfaces, top, 'z'), 0, top);
    top.supports.push(...places.map((place) => firmPart(place, from.supports)));
    top.bareArea += places.length * areaOf(product);
    from.bareArea -= places.length * areaOf(product);
    if (places.length === packingOf(product, this.on.size).perLayer) {
      this.surfaces = this.surfaces.slice(this.surfaces.indexOf(top));
    } else {
      this.oddPieces += used;
    }
    return used;
  }
}
