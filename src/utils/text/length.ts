export type TextProblem = 'empty' | 'tooLong';

/** Checks a required text against its limit. Spaces around it don't count, and an emoji is one. */
export function checkText(text: string, maxLength: number): TextProblem | null {
  const trimmed = text.trim();
  if (trimmed === '') return 'empty';
  return trimmed.length > maxLength && Array.from(trimmed).length > maxLength ? 'tooLong' : null;
}
