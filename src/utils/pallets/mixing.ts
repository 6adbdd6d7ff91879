import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { palletsFilled, type EmptyPallet } from './capacity';
import { loadHeightMm, loadSteps, mergeLots, stackPallet, type Lot, type PalletLoad } from './load';
import type { MixedStack } from './mixedStack';
import { loadAll, loadMost, recipesFor, type Recipe } from './recipes';

/** Bounds the search in a long order. It counts trial pallets, so that every device agrees. */
const MAX_TRIALS = 80;
/** When stackings are compared, a loading step and an odd block each count as so much height. */
const STEP_AS_MM = 80;
const ODD_BLOCK_AS_MM = 25;

/** What goes on one pallet. A mix comes with a stack, as the proof that it fits. */
export interface Batch {
  lots: readonly Lot[];
  stack?: MixedStack;
}

class Mixer {
  private trialsLeft = MAX_TRIALS;

  constructor(private readonly on: EmptyPallet) {}

  /** Restacks the lots on at most `pallets` pallets. Once the trials run out, it tries one recipe. */
  restack(lots: readonly Lot[], pallets: number): Batch[] | null {
    if (palletsFilled(lots, this.on) > pallets) return null;
    for (const recipe of recipesFor(mergeLots(lots), this.on.size)) {
      const batches = this.fill(recipe, pallets);
      if (batches || this.trialsLeft <= 0) return batches;
    }
    return null;
  }

  /** Adds each lot, largest first, to the first pallet that can take the whole of it. */
  combine(lots: readonly Lot[]): Batch[] {
    const batches: Batch[] = [];
    for (const lot of sortBy(lots, (each) => -palletsFilled([each], this.on))) {
      const isPlaced = batches.some((batch, index) => {
        const joined = this.restack([...batch.lots, lot], 1);
        return joined && batches.splice(index, 1, ...joined);
      });
      if (!isPlaced) batches.push({ lots: [lot] });
    }
    return batches;
  }

  /** Splits lots only to save a pallet, and then among as few of the emptiest pallets as it can. */
  squeeze(batches: Batch[]): Batch[] {
    const emptiest = sortBy(batches, ({ lots }) => palletsFilled(lots, this.on));
    for (let count = 2; count <= emptiest.length; count++) {
      const fewer = this.restack(
        emptiest.slice(0, count).flatMap(({ lots }) => lots),
        count - 1,
      );
      if (fewer) return this.squeeze([...emptiest.slice(count), ...fewer]);
    }
    return batches;
  }

  private fill(recipe: Recipe, pallets: number): Batch[] | null {
    if (recipe.lots.length === 0) return [];
    if (palletsFilled(recipe.lots, this.on) > pallets) return null;
    this.trialsLeft--;
    if (pallets === 1) {
      const stack = loadAll(recipe, this.on);
      return stack && [{ lots: recipe.lots, stack }];
    }
    const { stack, loaded, left } = loadMost(recipe, this.on);
    const rest = this.fill({ ...recipe, lots: left }, pallets - 1);
    return rest && [{ lots: loaded, stack }, ...rest];
  }
}

/** Puts lots, each less than a pallet of a different product, on as few pallets as it can. */
export function mix(lots: readonly Lot[], on: EmptyPallet): Batch[] {
  const whole = new Mixer(on).combine(lots);
  return new Mixer(on).squeeze(whole);
}

export function onOnePallet(lots: readonly Lot[], on: EmptyPallet): Batch | undefined {
  return new Mixer(on).restack(lots, 1)?.[0];
}

function untidiness(stack: MixedStack): number {
  const load = stack.toLoad();
  return (
    loadHeightMm(load) + STEP_AS_MM * loadSteps(load).length + ODD_BLOCK_AS_MM * stack.oddPieces
  );
}

/** One product is stacked the maker's way, and a mix in the tidiest way that holds it. */
export function neatestLoad({ lots, stack }: Batch, on: EmptyPallet): PalletLoad {
  const [only] = lots;
  if (only && lots.length === 1) return stackPallet(only.product, on.size, on.pallet, only.pieces);

  const stacks = recipesFor(lots, on.size).map((recipe) => loadAll(recipe, on));
  const neatest = minBy(compact([...stacks, stack]), untidiness);
  if (!neatest) throw new Error('A mixed batch has no stack');
  return neatest.toLoad();
}
