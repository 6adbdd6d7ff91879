import { Image } from 'expo-image';
import { createContext, memo, useContext, type ReactElement } from 'react';
import type { Product } from '../utils/catalog/product';
import { drawBlock } from '../utils/drawing/drawBlock';
import { DrawingView } from './DrawingView';
import { useLocale } from './LocaleContext';

/** The bundled images, by product id. */
export const ProductImages = createContext<Record<string, number | string>>({});

interface Props {
  product: Product;
  height: number;
  /** Without one, the image takes the width of its parent. */
  width?: number;
}

export const ProductImage = memo(function ProductImage({
  product,
  height,
  width,
}: Props): ReactElement {
  const name = product.name[useLocale().language];
  const source = useContext(ProductImages)[product.id];
  // A saved order can hold a product that has left the catalog, and its image with it.
  if (source === undefined) {
    return (
      <DrawingView
        drawing={drawBlock(product)}
        width={width ?? height}
        height={height}
        label={name}
      />
    );
  }
  return (
    <Image
      source={source}
      contentFit="contain"
      loading="eager"
      accessibilityLabel={name}
      style={{ width: width ?? '100%', height }}
    />
  );
});
