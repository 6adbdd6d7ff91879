import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  addRow,
  MAX_ROWS,
  newMeasurement,
  type Measurement,
  type RowField,
  type RowTemplate,
} from '../../utils/measuring/measurement';
import { workMeasurement, workRow } from '../../utils/measuring/working';
import type { Entry } from '../../utils/numbers/entry';
import { noticeShown } from '../notice/slice';
import type { AppThunk, RootState } from '../types';
import { changeLine } from './changeLine';
import { selectDraft, selectEditableLine } from './selectors';
import { measuringEdited } from './slice';
import { changeDraft } from './thunks';

const firstMeasurement = weakMapMemoize(newMeasurement);
export const workRowOnce = weakMapMemoize(workRow);

/** Whether rows have been changed on the Measure screen and not yet used. */
export const selectIsMeasuring = (state: RootState, lineId: string): boolean =>
  selectDraft(state).measuring?.lineId === lineId;

/** What the Measure screen shows: rows being typed, else the line's own, else one blank row. */
export function selectMeasurement(state: RootState, lineId: string): Measurement | null {
  const { measuring } = selectDraft(state);
  if (measuring?.lineId === lineId) return measuring.measurement;
  const worked = selectEditableLine(state, lineId);
  if (!worked) return null;
  return worked.line.measurement ?? firstMeasurement(worked.product);
}

export const selectWorking = createSelector(
  [selectMeasurement, selectEditableLine],
  (measurement, worked) =>
    measurement && worked && workMeasurement(measurement, worked.product, workRowOnce),
);

const revise =
  (
    lineId: string,
    change: (before: Measurement) => Partial<Measurement>,
    undoable = false,
  ): AppThunk =>
  (dispatch, getState) => {
    const before = selectMeasurement(getState(), lineId);
    if (!before) return;
    const action = measuringEdited({ lineId, measurement: { ...before, ...change(before) } });
    const undo = [measuringEdited({ lineId, measurement: before })];
    dispatch(changeDraft(action, undoable ? { message: 'measure.rowRemoved', undo } : null));
  };

export const editRow = (lineId: string, rowId: number, field: RowField, entry: Entry): AppThunk =>
  revise(lineId, ({ rows }) => ({
    rows: rows.map((row) => (row.id === rowId ? { ...row, [field]: entry } : row)),
  }));

export const removeRow = (lineId: string, rowId: number): AppThunk =>
  revise(lineId, ({ rows }) => ({ rows: rows.filter(({ id }) => id !== rowId) }), true);

export const setWholeCourses = (lineId: string, wholeCourses: boolean): AppThunk =>
  revise(lineId, () => ({ wholeCourses }));

export const appendRow =
  (lineId: string, template: RowTemplate): AppThunk =>
  (dispatch, getState) => {
    const full = (selectMeasurement(getState(), lineId)?.rows.length ?? 0) >= MAX_ROWS;
    if (full) dispatch(noticeShown({ message: 'measure.tooManyRows', values: { max: MAX_ROWS } }));
    else dispatch(revise(lineId, (before) => addRow(before, template)));
  };

/** Sets the line from the rows. Returns false where they have a fault. */
export const applyMeasurement =
  (lineId: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const measurement = selectMeasurement(getState(), lineId);
    return (
      measurement !== null && dispatch(changeLine(lineId, { kind: 'measurement', measurement }))
    );
  };

export const stopMeasuring = (): AppThunk => changeDraft(measuringEdited(null));
