import { parseCatalog } from '../src/db/manufacturer/catalogSchema';
import catalog from '../src/db/manufacturer/catalog.json';
import { parseConfig } from '../src/db/manufacturer/configSchema';
import config from '../src/db/manufacturer/config.json';
import { ManufacturerDataError } from '../src/db/manufacturer/fields';

try {
  const products = parseCatalog(catalog);
  const { sample } = parseConfig(config);
  console.log(`${sample ? 'Sample' : 'Manufacturer'} data is sound. Products: ${products.length}`);
} catch (error) {
  if (!(error instanceof ManufacturerDataError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
