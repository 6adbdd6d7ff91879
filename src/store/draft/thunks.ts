import type { UnknownAction } from '@reduxjs/toolkit';
import { emptyDraft } from '../../utils/calculation/draft';
import { MAX_LINES, newLine, type Line } from '../../utils/calculation/line';
import { onTodaysTerms } from '../../utils/calculation/workedLine';
import type { Product } from '../../utils/catalog/product';
import { noticeShown, type Notice } from '../notice/slice';
import { selectTermsById } from '../prices/selectors';
import { selectRole } from '../settings/selectors';
import type { AppThunk } from '../types';
import { selectDraft, selectLines } from './selectors';
import { draftReplaced, inDraftOf, lineAdded, lineRemoved } from './slice';

export type Undoable = Pick<Notice, 'message' | 'values'> & { undo: UnknownAction[] };

/** Applies an action to the current role's draft, and offers its Undo if it has one. */
export const changeDraft =
  (action: UnknownAction, undoable?: Undoable | null): AppThunk =>
  (dispatch, getState) => {
    const role = selectRole(getState());
    dispatch(inDraftOf(role, action));
    if (!undoable) return;
    const { message, values } = undoable;
    const undo = undoable.undo.map((step) => inDraftOf(role, step));
    dispatch(noticeShown({ message, values, action: { kind: 'undo', undo } }));
  };

const insertLine =
  (line: Line, index: number): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (selectLines(getState()).length >= MAX_LINES) {
      dispatch(noticeShown({ message: 'calculator.tooManyLines', values: { max: MAX_LINES } }));
      return false;
    }
    dispatch(changeDraft(lineAdded({ line, index })));
    return true;
  };

/** Returns whether there was room for the line. */
export const addProduct =
  (product: Product): AppThunk<boolean> =>
  (dispatch, getState, { device }) => {
    const line = newLine(device.newId(), product, selectRole(getState()));
    return dispatch(insertLine(line, selectLines(getState()).length));
  };

export const duplicateLine =
  (id: string): AppThunk =>
  (dispatch, getState, { device }) => {
    const lines = selectLines(getState());
    const line = lines.find((candidate) => candidate.id === id);
    if (!line) return;
    const copy = { ...onTodaysTerms(line, selectTermsById(getState())), id: device.newId() };
    dispatch(insertLine(copy, lines.indexOf(line) + 1));
  };

export const removeLine =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const lines = selectLines(getState());
    const line = lines.find((candidate) => candidate.id === id);
    if (!line) return;
    // A double tap also removes the line that moves up, so removals in a row share one Undo.
    const message = 'calculator.linesRemoved';
    const { notice } = getState();
    const earlier =
      notice?.message === message && notice.action?.kind === 'undo' ? notice.action.undo : [];
    const undo = [lineAdded({ line, index: lines.indexOf(line) }), ...earlier];
    dispatch(changeDraft(lineRemoved(id), { message, values: { count: undo.length }, undo }));
  };

export const startNewDraft =
  (): AppThunk =>
  (dispatch, getState, { device }) => {
    const message = `calculator.started.${selectRole(getState())}` as const;
    const undo = [draftReplaced(selectDraft(getState()))];
    dispatch(changeDraft(draftReplaced(emptyDraft(device.newId())), { message, undo }));
  };
