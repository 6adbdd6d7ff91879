/** Counts code points, so that an emoji is one character and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export type TextProblem = 'empty' | 'tooLong';

/** Checks a required text against its limit. Spaces around it do not count. */
export function checkText(text: string, maxLength: number): TextProblem | null {
  const length = characterCount(text.trim());
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}
