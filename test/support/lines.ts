import { LINE_DEFAULTS } from '../../src/utils/calculation/line';
import { workLine } from '../../src/utils/calculation/workedLine';

/** 10 a m², 50 a m³, 18.5 kg, and 60 or 72 a pallet, unless told otherwise. */
export const aProduct = (fields = {}) => ({
  id: 'block',
  kind: 'wall',
  name: { en: 'Block', ro: 'Bolțar' },
  lengthMm: 400,
  widthMm: 200,
  heightMm: 250,
  weightKg: '18.5',
  pcsPerM2: '10',
  pcsPerM3: '50',
  allowedPallets: ['120x80', '120x120'],
  pcsPerPallet: { '120x80': 60, '120x120': 72 },
  layers: { '120x80': 5, '120x120': 4 },
  ...fields,
});

const aLine = (fields = {}) => ({
  ...LINE_DEFAULTS,
  id: 'line',
  productId: 'block',
  unit: 'pc',
  quantity: '1',
  palletSize: '120x80',
  ...fields,
});

const termsOf = (product = {}, price = {}) => ({
  product: aProduct(product),
  price: { piece: null, pallet: null, ...price },
});

export const worked = (line = {}, product = {}, price = {}) =>
  workLine(aLine(line), termsOf(product, price));

export const aRow = (kind, width, height, count = 1) => ({
  id: 1,
  kind,
  width: { typed: width },
  height: { typed: height },
  count: { typed: String(count) },
});
