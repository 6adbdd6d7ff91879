import { parseCatalog } from '../../src/db/manufacturer/catalogSchema';
import catalogFile from '../../src/db/manufacturer/catalog.json';
import { parseConfig } from '../../src/db/manufacturer/configSchema';
import configFile from '../../src/db/manufacturer/config.json';

export const products = parseCatalog(catalogFile);
export const config = parseConfig(configFile);
export const product = (id: string) => products.find((candidate) => candidate.id === id);
