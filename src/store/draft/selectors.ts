import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Draft } from '../../utils/calculation/draft';
import type { Line } from '../../utils/calculation/line';
import { sharingPlanOf } from '../../utils/calculation/linePallets';
import { totalsOf, weightWithPallets } from '../../utils/calculation/totals';
import {
  isCounted,
  termsFor,
  workLine,
  type EditableLine,
} from '../../utils/calculation/workedLine';
import type { PalletSpecs } from '../../utils/catalog/pallet';
import type { Decimal } from '../../utils/numbers/decimal';
import { billOf, chargeOf } from '../../utils/pricing/charge';
import { selectTermsById } from '../prices/selectors';
import { selectPickedVatRate, selectRole } from '../settings/selectors';
import type { RootState } from '../types';

export const selectDraft = (state: RootState): Draft => state[`${selectRole(state)}Draft`].data;
export const selectLines = (state: RootState): Line[] => selectDraft(state).lines;
export const selectPalletSpecs = (state: RootState): PalletSpecs => state.manufacturer.pallets;

// A keystroke works out one line again. The others keep their identity, and so do not render.
const workLineOnce = weakMapMemoize(workLine);

export const selectWorkedLines = createSelector([selectLines, selectTermsById], (lines, terms) =>
  lines.map((line) => workLineOnce(line, termsFor(line, terms))),
);

export function selectEditableLine(state: RootState, id: string): EditableLine | undefined {
  const worked = selectWorkedLines(state).find(({ line }) => line.id === id);
  return worked?.status === 'discontinued' ? undefined : worked;
}

export const selectCountedLines = createSelector([selectWorkedLines], (lines) =>
  lines.filter(isCounted),
);

export const selectTotals = createSelector([selectWorkedLines], totalsOf);

export const selectWeightWithPallets = createSelector(
  [selectTotals, selectPalletSpecs],
  weightWithPallets,
);

export const selectSharingPlan = createSelector(
  [selectCountedLines, selectPalletSpecs],
  sharingPlanOf,
);

export const selectVatRate = (state: RootState): Decimal | null =>
  selectDraft(state).vatRate ?? selectPickedVatRate(state);

const chargeOnce = weakMapMemoize(chargeOf);

export const selectBill = createSelector([selectCountedLines, selectVatRate], (lines, vatRate) =>
  billOf(
    lines.map((line) => chargeOnce(line)),
    vatRate,
  ),
);
