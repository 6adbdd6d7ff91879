import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_FOLDER } from '../../server/geo/geodata';
import { ADDITIONS, CORRECTIONS } from './corrections';
import { extractLines } from './lines';
import { extractLocalities } from './localities';

/** One row a line, so that a rebuild makes a readable diff. */
function write(file: string, rows: unknown[]): void {
  const json = `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
  writeFileSync(path.join(DATA_FOLDER, file), json);
  console.log(`${file}: ${rows.length} rows, ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

async function extract([citiesFile, shapefileFolder]: string[]): Promise<void> {
  if (!citiesFile || !shapefileFolder) {
    throw new Error('Usage: npm run geodata -- <cities500.txt> <folder of Natural Earth files>');
  }
  const localities = extractLocalities(readFileSync(citiesFile, 'utf8'), CORRECTIONS);
  const { roads, barriers } = await extractLines(shapefileFolder);
  write('localities.json', [...localities, ...ADDITIONS]);
  write('roads.json', roads);
  write('barriers.json', barriers);
}

extract(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
