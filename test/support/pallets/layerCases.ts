import { readFileSync } from 'node:fs';

/** Footprints, each with the proven most that fit one layer. */
export const layerCases = readFileSync('test/fixtures/layers.csv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((row) => {
    const column = (index: number) => Number(row.split(',')[index]);
    return {
      deck: { lengthMm: column(0), widthMm: column(1) },
      block: { lengthMm: column(2), widthMm: column(3) },
      most: column(4),
    };
  });
