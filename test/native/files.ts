import { readFileSync } from 'node:fs';

export const read = (path) => readFileSync(path, 'utf8');

/** The first group of each match. */
export const allOf = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group);
