import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { format, resolveConfig } from 'prettier';
import { parseCatalog } from '../src/db/manufacturer/catalogSchema';
import { ManufacturerDataError } from '../src/db/manufacturer/fields';
import type { Product } from '../src/utils/catalog/product';
import { blockPortrait } from '../src/utils/drawing/blockPortrait';

const CATALOG = 'src/db/manufacturer/catalog.json';
const FOLDER = 'assets/products';
/** The script's own subfolder. `imageAsset` cannot name a file in it, so no photo is at risk. */
const RENDERED = 'rendered';

function fileOf({ id, imageAsset }: Product): string {
  return imageAsset ?? `${RENDERED}/${id}.png`;
}

function checkPhotos(products: Product[]): void {
  // Matched by name, so that a wrong letter case fails on every file system.
  const files = readdirSync(FOLDER);
  const faults = products
    .filter(({ imageAsset }) => imageAsset && !files.includes(imageAsset))
    .map(
      ({ id, imageAsset }) =>
        `catalog.json: product "${id}", imageAsset: ${imageAsset} is not in ${FOLDER}`,
    );
  if (faults.length > 0) throw new ManufacturerDataError(faults.join('\n'));
}

function render(products: Product[]): void {
  rmSync(join(FOLDER, RENDERED), { recursive: true, force: true });
  mkdirSync(join(FOLDER, RENDERED));
  for (const product of products) {
    const image = new Resvg(blockPortrait(product), { font: { loadSystemFonts: false } }).render();
    writeFileSync(join(FOLDER, fileOf(product)), image.asPng());
  }
}

async function writeIndex(products: Product[]): Promise<void> {
  const filepath = join(FOLDER, 'index.ts');
  const source = [
    '// Written by `npm run images`. Do not edit.',
    ...products.map((product, index) => `import image${index} from './${fileOf(product)}';`),
    '',
    'export const productImages: Record<string, number | string> = {',
    ...products.map(({ id }, index) => `'${id}': image${index},`),
    '};',
  ].join('\n');
  writeFileSync(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

async function main(): Promise<void> {
  const products = parseCatalog(JSON.parse(readFileSync(CATALOG, 'utf8')));
  const withoutPhoto = products.filter(({ imageAsset }) => !imageAsset);
  mkdirSync(FOLDER, { recursive: true });
  checkPhotos(products);
  render(withoutPhoto);
  await writeIndex(products);
  console.log(`Rendered ${withoutPhoto.length} of ${products.length} product images in ${FOLDER}.`);
}

main().catch((error: unknown) => {
  console.error(error instanceof ManufacturerDataError ? error.message : error);
  process.exitCode = 1;
});
