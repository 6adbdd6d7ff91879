import { productImages } from '../../../assets/products';
import catalog from './catalog.json';
import config from './config.json';
import type { ManufacturerFiles } from './manufacturer';

export const bundledFiles: ManufacturerFiles = { catalog, config, images: productImages };
