import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { palletsFilled, type EmptyPallet } from './capacity';
import { loadHeightMm, loadSteps, mergeLots, stackPallet, type Lot, type PalletLoad } from './load';
import type { MixedStack } from './mixedStack';
import { loadAll, loadMost, recipesFor, type Recipe } from './recipes';

/** Shared out among an order's lots, so that a long order is searched less widely, not for longer. */
const TRIES_PER_ORDER = 80;
/** Splitting lots may load this many trial pallets for each try. */
const SQUEEZE_TRIALS_PER_TRY = 5;
/** When stackings are compared, a loading step and an odd block each count as so much height. */
const STEP_AS_MM = 80;
const ODD_BLOCK_AS_MM = 25;

/** What goes on one pallet. A mix comes with a stack, as the proof that it fits. */
export interface Batch {
  lots: readonly Lot[];
  stack?: MixedStack;
}

function untidiness(stack: MixedStack): number {
  const load = stack.toLoad();
  return (
    loadHeightMm(load) + STEP_AS_MM * loadSteps(load).length + ODD_BLOCK_AS_MM * stack.oddPieces
  );
}

/** Mixes loose blocks on one size of pallet. It counts its trials, so that every device agrees. */
export class Mixer {
  /** How many recipes to try for a load, and how many pallets for a lot. */
  private readonly tries: number;
  private squeezeTrials: number;

  constructor(
    private readonly on: EmptyPallet,
    lotsInOrder: number,
  ) {
    this.tries = Math.max(2, Math.floor(TRIES_PER_ORDER / lotsInOrder));
    this.squeezeTrials = SQUEEZE_TRIALS_PER_TRY * this.tries;
  }

  /** Puts lots, each less than a pallet of a different product, on as few pallets as it can. */
  mix(lots: readonly Lot[]): Batch[] {
    const largestFirst = sortBy(lots, (lot) => -palletsFilled([lot], this.on));
    return this.squeeze(
      largestFirst.reduce<Batch[]>((batches, lot) => this.combine(batches, lot), []),
    );
  }

  onOnePallet(lots: readonly Lot[]): Batch | undefined {
    return this.restack(lots, 1)?.[0];
  }

  /** One product is stacked the maker's way, and a mix in the tidiest way that holds it. */
  neatestLoad({ lots, stack }: Batch): PalletLoad {
    const [only] = lots;
    if (only && lots.length === 1) {
      return stackPallet(only.product, this.on.size, this.on.pallet, only.pieces);
    }
    const stacks = this.recipes(lots).map((recipe) => loadAll(recipe, this.on));
    const neatest = minBy(compact([...stacks, stack]), untidiness);
    if (!neatest) throw new Error('A mixed batch has no stack');
    return neatest.toLoad();
  }

  private recipes(lots: readonly Lot[]): Recipe[] {
    return recipesFor(mergeLots(lots), this.on.size).slice(0, this.tries);
  }

  private emptiestFirst(batches: readonly Batch[]): Batch[] {
    return sortBy(batches, ({ lots }) => palletsFilled(lots, this.on));
  }

  /** Adds the whole lot to the fullest pallet that can take it, or else to a new one. */
  private combine(batches: readonly Batch[], lot: Lot): Batch[] {
    for (const batch of this.emptiestFirst(batches).slice(0, this.tries).reverse()) {
      const joined = this.onOnePallet([...batch.lots, lot]);
      if (joined) return batches.map((each) => (each === batch ? joined : each));
    }
    return [...batches, { lots: [lot] }];
  }

  /** Splits lots only to save a pallet, and then among as few of the emptiest pallets as it can. */
  private squeeze(batches: Batch[]): Batch[] {
    const emptiest = this.emptiestFirst(batches);
    for (let count = 2; count <= emptiest.length && this.squeezeTrials > 0; count++) {
      const lots = emptiest.slice(0, count).flatMap((batch) => batch.lots);
      const fewer = this.restack(lots, count - 1);
      if (fewer) return this.squeeze([...emptiest.slice(count), ...fewer]);
    }
    return batches;
  }

  /** Restacks the lots on at most `pallets` pallets. */
  private restack(lots: readonly Lot[], pallets: number): Batch[] | null {
    if (palletsFilled(lots, this.on) > pallets) return null;
    for (const recipe of this.recipes(lots)) {
      const batches = this.fill(recipe, pallets);
      if (batches) return batches;
    }
    return null;
  }

  private fill(recipe: Recipe, pallets: number): Batch[] | null {
    if (recipe.lots.length === 0) return [];
    if (palletsFilled(recipe.lots, this.on) > pallets) return null;
    if (pallets === 1) {
      const stack = loadAll(recipe, this.on);
      return stack && [{ lots: recipe.lots, stack }];
    }
    if (this.squeezeTrials-- <= 0) return null;
    const { stack, loaded, left } = loadMost(recipe, this.on);
    const rest = this.fill({ ...recipe, lots: left }, pallets - 1);
    return rest && [{ lots: loaded, stack }, ...rest];
  }
}
