import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';
import type { Status } from '../../utils/orders/order';
import { draftReplaced, lineAdded, measuringEdited } from '../draft/slice';
import { orderDeleted } from '../orders/slice';
import { rolePicked } from '../settings/slice';

export type NoticeAction =
  | { kind: 'undo'; undo: UnknownAction[] }
  | { kind: 'undoStatus'; orderId: string; status: Status }
  | { kind: 'saveAgain' }
  | { kind: 'copy'; text: string };

/** The one toast on screen. */
export interface Notice {
  message: ParseKeys;
  values?: Record<string, string | number>;
  action?: NoticeAction;
  /** Stays until it is dismissed. */
  stays?: boolean;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_notice, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  // After any of these, an old Undo could overwrite new work, pass the line limit or cross roles.
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(lineAdded, measuringEdited, draftReplaced, orderDeleted, rolePicked),
      () => null,
    ),
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
