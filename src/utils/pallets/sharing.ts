import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { PALLET_SIZES, type PalletSpecs } from '../catalog/pallet';
import type { EmptyPallet } from './capacity';
import { loadSteps, mergeLots, stackPallet, type Lot, type PalletLoad } from './load';
import { Mixer, type Batch } from './mixing';
import { fullPallets, loosePieces, poolsOf, type Pool, type SharingItem } from './pools';

export interface SharedPallet {
  load: PalletLoad;
  /** How many pallets are loaded just like this. */
  count: number;
  contents: Lot[];
  /** The loading order, from the bottom up. `load.blocks` is in this order. */
  steps: Lot[];
}

export interface SharingPlan {
  saved: number;
  /** How many of the lines' part pallets `shared` replaces. */
  partPallets: number;
  /** Whose part pallets those are, as indexes of the items. */
  replaced: number[];
  shared: SharedPallet[];
}

/** Pools whose loose blocks share pallets with each other, and with no others. */
interface Group {
  pools: Pool[];
  batches: Batch[];
}

function holds({ lots }: Batch, pool: Pool): boolean {
  return lots.some(({ product }) => product === pool.product);
}

/**
 * Lets a pool's fullest part pallets stay as they are, while the blocks that would have topped them
 * up can travel with the pool's other loose blocks. The saving is the same, with less to restack.
 */
function releaseFullest(pool: Pool, batches: Batch[], mixer: Mixer): void {
  for (const fullest of pool.parts.slice(0, fullPallets(pool))) {
    const topUp = { product: pool.product, pieces: pool.perPallet - fullest.pieces };
    const loose = loosePieces(pool) + topUp.pieces;
    const batch = batches.find((each) => holds(each, pool));
    if (!batch) return;

    const lots = mergeLots([...batch.lots, topUp]);
    const isAlone = sumBy(lots, 'pieces') === loose && lots.length === 1;
    if (isAlone && loose === pool.perPallet) {
      // The batch has become one of the pool's full pallets.
      batches.splice(batches.indexOf(batch), 1);
    } else {
      const larger = loose < pool.perPallet && (isAlone ? { lots } : mixer.onOnePallet(lots));
      if (!larger) return;
      batches[batches.indexOf(batch)] = larger;
    }
    pool.parts.shift();
  }
}

function groupsOf(pools: readonly Pool[], batches: readonly Batch[]): Group[] {
  let groups = pools.map((pool): Group => ({ pools: [pool], batches: [] }));
  for (const batch of batches) {
    const [linked, others] = partition(groups, (group) =>
      group.pools.some((pool) => holds(batch, pool)),
    );
    const joined = {
      pools: linked.flatMap((group) => group.pools),
      batches: [...linked.flatMap((group) => group.batches), batch],
    };
    groups = [...others, joined];
  }
  return groups;
}

function savesPallets({ pools, batches }: Group): boolean {
  return sumBy(pools, (pool) => pool.parts.length - fullPallets(pool)) > batches.length;
}

function sharedPallet(load: PalletLoad, count: number): SharedPallet {
  const steps = loadSteps(load);
  return { load, count, contents: mergeLots(steps), steps };
}

function planSize(
  allPools: readonly Pool[],
  on: EmptyPallet,
  lotsInOrder: number,
): Pick<SharingPlan, 'replaced' | 'shared'> {
  const mixer = new Mixer(on, lotsInOrder);
  const loose = allPools.map((pool) => ({ product: pool.product, pieces: loosePieces(pool) }));
  const batches = mixer.mix(loose.filter(({ pieces }) => pieces > 0));
  for (const pool of allPools) releaseFullest(pool, batches, mixer);

  const groups = groupsOf(allPools, batches).filter(savesPallets);
  const pools = groups.flatMap((group) => group.pools);
  const full = pools
    .filter((pool) => fullPallets(pool) > 0)
    .map((pool) =>
      sharedPallet(
        stackPallet(pool.product, on.size, on.pallet, pool.perPallet),
        fullPallets(pool),
      ),
    );
  const rest = groups
    .flatMap((group) => group.batches)
    .map((batch) => sharedPallet(mixer.neatestLoad(batch), 1));
  return {
    replaced: pools.flatMap(({ parts }) => parts.map(({ item }) => item)),
    shared: [...full, ...rest],
  };
}

/** How the lines' part pallets can be restacked on fewer. Their full pallets are never touched. */
export function planSharing(items: readonly SharingItem[], pallets: PalletSpecs): SharingPlan {
  const sizes = PALLET_SIZES.map((size) => ({
    pools: poolsOf(items, size),
    on: { size, pallet: pallets[size] },
  }));
  const lots = sumBy(sizes, ({ pools }) => pools.length);
  const plans = sizes.map(({ pools, on }) => planSize(pools, on, lots));
  const replaced = sortBy(plans.flatMap((plan) => plan.replaced));
  const shared = plans.flatMap((plan) => plan.shared);
  return {
    saved: replaced.length - sumBy(shared, 'count'),
    partPallets: replaced.length,
    replaced,
    shared,
  };
}
