import type { Settings } from '../../db/storage/stateRows';
import type { Role } from '../../utils/calculation/role';
import type { Decimal } from '../../utils/numbers/decimal';
import type { RootState } from '../types';

export const selectSettings = (state: RootState): Settings => state.settings.data;

/** Until a role is picked, the one that sees no prices. */
export const selectRole = (state: RootState): Role => selectSettings(state).role ?? 'customer';

export const selectIsWarehouse = (state: RootState): boolean => selectRole(state) === 'warehouse';

export function selectPickedVatRate(state: RootState): Decimal | null {
  const { vatPicked, vatRate } = selectSettings(state);
  return vatPicked ? vatRate : null;
}
