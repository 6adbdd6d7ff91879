import Big from 'big.js';
import type { Figures } from '../calculation/figures';
import type { Measures } from '../calculation/measures';
import type { Totals } from '../calculation/totals';
import { palletSizeLabel } from '../catalog/pallet';
import type { Packing, Product } from '../catalog/product';
import { loadHeightMm, loadWeightKg, type PalletLoad } from '../pallets/load';
import type { UnitPrice } from '../pricing/price';
import type { Locale } from './locale';

// Figures that more than one screen or document puts into words.

/** Joins the parts that are there: "400 × 200 × 250 mm · Ground floor". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function dimensionsText({ lengthMm, widthMm, heightMm }: Product): string {
  return `${lengthMm} × ${widthMm} × ${heightMm} mm`;
}

export function measuresText({ number }: Locale, { m2, m3 }: Measures): string {
  return dotted(`${number(m2, 2)} m²`, `${number(m3, 2)} m³`);
}

/** "2 full pallets + 10 loose" */
export function palletSplitText({ t }: Locale, { fullPallets, loosePieces }: Figures): string {
  return loosePieces === 0
    ? t('line.full', { count: fullPallets })
    : t('line.fullAndLoose', { count: fullPallets, loose: loosePieces });
}

/** "24 of 120×80 · 6 of 120×120" */
export function palletsBySizeText({ t }: Locale, { pallets }: Totals): string {
  return dotted(
    ...pallets.map(({ size, count }) =>
      t('pallets.ofSize', { pallets: count, size: palletSizeLabel(size) }),
    ),
  );
}

/** "1,135 kg · 1.39 m high" */
export function loadText({ t, kg, number }: Locale, load: PalletLoad): string {
  const height = number(Big(loadHeightMm(load)).div(1000), 2);
  return dotted(kg(loadWeightKg(load)), t('pallets.high', { height }));
}

/** "12 a layer, 5 layers" */
export function packingText({ t }: Locale, { perLayer, layers }: Packing): string {
  return t('pallets.layers', { count: layers, perLayer });
}

export function unitPriceText({ t, money }: Locale, { amount, basis }: UnitPrice): string {
  return t(`price.each.${basis}`, { price: money(amount) });
}

/** What a screen reader says in place of a pallet's drawing. */
export function loadAlternative({ t, language }: Locale, { size, blocks }: PalletLoad): string {
  const names = [...new Set(blocks.map(({ product }) => product.name[language]))].join(', ');
  return t('pallets.alternative', { count: blocks.length, size: palletSizeLabel(size), names });
}
