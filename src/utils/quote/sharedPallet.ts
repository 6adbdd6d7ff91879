import type { Product } from '../catalog/product';
import type { Drawing } from '../drawing/drawing';
import { drawPallet } from '../drawing/drawPallet';
import { tintAt, type Tint } from '../drawing/tints';
import type { Locale } from '../locale/locale';
import type { SharedPallet } from '../pallets/sharing';

export interface ShownPallet {
  title: string;
  drawing: Drawing;
  /** The loading order, from the bottom up. A pallet of one product needs none. */
  steps: { swatch: string; text: string }[];
}

/** A shared pallet, coloured and labelled by product, for the Pallets screen and the PDF. */
export function showSharedPallet(
  { load, contents, steps }: SharedPallet,
  locale: Locale,
): ShownPallet {
  const { t, language } = locale;
  const tintOf = (product: Product): Tint =>
    tintAt(contents.findIndex((content) => content.product === product));
  const drawing = drawPallet(load, { tintOf });

  const [first, second] = contents;
  if (first && !second) return { title: first.product.name[language], drawing, steps: [] };
  return {
    title: t('pallets.mixed'),
    drawing,
    steps: steps.map(({ product, pieces }, index) => ({
      swatch: tintOf(product).swatch,
      text: t('pallets.step', { step: index + 1, pieces, name: product.name[language] }),
    })),
  };
}
