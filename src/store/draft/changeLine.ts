import type { UnknownAction } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import { editLine, type LineEdit } from '../../utils/calculation/editLine';
import type { Line } from '../../utils/calculation/line';
import { isCounted, workLine, type EditableLine } from '../../utils/calculation/workedLine';
import type { AppThunk } from '../types';
import { selectEditableLine } from './selectors';
import { lineEdited } from './slice';
import { changeDraft, type Undoable } from './thunks';

/** What to tell the user, where an edit did more than they can see or redo by hand. */
function reportOf(
  before: EditableLine,
  after: Line,
  edit: LineEdit,
): Omit<Undoable, 'undo'> | null {
  if (edit.kind === 'exactPieces') {
    const worked = workLine(after, { product: before.product, price: before.price });
    const count = isCounted(worked) ? worked.figures.pieces : edit.pieces;
    return { message: count > edit.pieces ? 'line.roundedUpTo' : 'line.setTo', values: { count } };
  }
  const lostRows = before.line.measurement && !after.measurement;
  const lostPrice = before.line.unitPriceOverride && !after.unitPriceOverride;
  if (lostPrice) return { message: edit.kind === 'override' ? 'price.restored' : 'price.cleared' };
  return lostRows ? { message: 'line.rowsDropped' } : null;
}

/** Puts back how the line was counted and priced. A note written since then stays. */
const restore = (line: Line): UnknownAction => lineEdited(omit(line, 'note', 'savedTerms'));

/** Returns whether the edit could be made. */
export const changeLine =
  (id: string, edit: LineEdit): AppThunk<boolean> =>
  (dispatch, getState) => {
    const before = selectEditableLine(getState(), id);
    if (!before) return false;
    const after = editLine(before, edit);
    if (after === before.line) return false;

    const report = reportOf(before, after, edit);
    dispatch(changeDraft(lineEdited(after), report && { ...report, undo: [restore(before.line)] }));
    return true;
  };
