/** The dialogs of the Calculator. One is open at a time. */
export type LineDialog = { kind: 'lineMenu' | 'note' | 'waste' | 'override'; lineId: string };
export type DraftDialog = { kind: 'menu' | 'save' | 'saveCopy' | 'newOrder' };
export type Dialog = LineDialog | DraftDialog;

export type ShowDialog = (dialog: Dialog | null) => void;
