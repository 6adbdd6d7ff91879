import type { Product } from '../../utils/catalog/product';
import { parseCatalog } from './catalogSchema';
import { parseConfig, type ManufacturerConfig } from './configSchema';
import { ManufacturerDataError } from './fields';

/** The manufacturer's files as bundled, not yet checked. */
export interface ManufacturerFiles {
  catalog: unknown;
  config: unknown;
  /** By product id. */
  images: Record<string, number | string>;
}

export interface Manufacturer extends ManufacturerConfig, Pick<ManufacturerFiles, 'images'> {
  products: Product[];
}

export function parseManufacturer({ catalog, config, images }: ManufacturerFiles): Manufacturer {
  const products = parseCatalog(catalog);
  const faults = products
    .filter(({ id }) => images[id] === undefined)
    .map(({ id }) => `catalog.json: product "${id}": has no image yet. Run "npm run images".`);
  if (faults.length > 0) throw new ManufacturerDataError(faults.join('\n'));
  return { ...parseConfig(config), products, images };
}
