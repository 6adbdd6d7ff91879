import {
  createReducer,
  createSlice,
  current,
  type PayloadAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { emptyDraft, type Delivery, type Draft } from '../../utils/calculation/draft';
import type { Line } from '../../utils/calculation/line';
import type { Role } from '../../utils/calculation/role';
import type { Order, OrderContent } from '../../utils/orders/order';
import { rolePicked } from '../settings/slice';

/** Takes the terms line by line, so that whatever was typed in the meantime stays. */
function adoptTerms(draft: Draft, source: OrderContent): void {
  draft.vatRate = source.vatRate;
  for (const line of draft.lines) {
    const match = source.lines.find(({ id }) => id === line.id);
    if (match) line.savedTerms = match.savedTerms;
  }
}

const slice = createSlice({
  name: 'draft',
  initialState: emptyDraft(''),
  reducers: {
    lineAdded(draft, { payload }: PayloadAction<{ line: Line; index: number }>) {
      draft.lines.splice(payload.index, 0, payload.line);
    },
    lineEdited(draft, { payload }: PayloadAction<Partial<Line> & Pick<Line, 'id'>>) {
      // Searching Immer's draft would wrap each line that it passes in a proxy.
      const line = draft.lines[current(draft).lines.findIndex(({ id }) => id === payload.id)];
      if (line) Object.assign(line, payload);
    },
    lineRemoved(draft, { payload }: PayloadAction<string>) {
      draft.lines = draft.lines.filter(({ id }) => id !== payload);
    },
    measuringEdited(draft, { payload }: PayloadAction<Draft['measuring']>) {
      draft.measuring = payload;
    },
    deliveryEdited(draft, { payload }: PayloadAction<Partial<Delivery>>) {
      Object.assign(draft.delivery, payload);
    },
    draftReplaced: (_draft, { payload }: PayloadAction<Draft>) => payload,
    draftRepriced: (draft, { payload }: PayloadAction<OrderContent>) => adoptTerms(draft, payload),
    draftSaved(draft, { payload }: PayloadAction<{ draftId: string; order: Order }>) {
      if (draft.id !== payload.draftId) return;
      draft.id = payload.order.id;
      adoptTerms(draft, payload.order);
    },
  },
});

export const {
  lineAdded,
  lineEdited,
  lineRemoved,
  measuringEdited,
  deliveryEdited,
  draftReplaced,
  draftRepriced,
  draftSaved,
} = slice.actions;

/** Addresses a draft action to one role's draft. Neither takes an action without an address. */
export function inDraftOf(role: Role, action: UnknownAction): UnknownAction {
  return { ...action, meta: role };
}

export function draftReducerOf(role: Role, firstId: string): Reducer<Draft> {
  return (before = emptyDraft(firstId), action) => {
    if (action.meta !== role) return before;
    const draft = slice.reducer(before, action);
    const linesChanged = draft.id === before.id && draft.lines !== before.lines;
    return linesChanged && draft.delivery.destination
      ? { ...draft, delivery: { ...draft.delivery, destination: null, outdated: true } }
      : draft;
  };
}

export const newLineIdReducer = createReducer<string | null>(null, (builder) =>
  builder
    .addCase(lineAdded, (_id, { payload }) => payload.line.id)
    .addCase(draftReplaced, () => null)
    .addCase(draftSaved, () => null)
    .addCase(rolePicked, () => null),
);
