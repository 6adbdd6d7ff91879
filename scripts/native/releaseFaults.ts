import { relative } from 'node:path';

const BYTECODE_LIMIT = 5_000_000;

const NOT_FOR_RELEASE = /^(dev|test)[\\/]/;

/** What stops a bundle from shipping, given its source map's files and its bytecode's size. */
export function releaseFaults(sources: string[], bytes: number): string[] {
  const faults = sources
    .map((source) => relative('.', source))
    .filter((path) => NOT_FOR_RELEASE.test(path))
    .map((path) => `${path} must not be in a release`);
  if (bytes >= BYTECODE_LIMIT) {
    faults.push(`the bytecode must be under ${BYTECODE_LIMIT.toLocaleString('en')} bytes`);
  }
  return faults;
}
