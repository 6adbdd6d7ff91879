import { addProduct } from '../../store/draft/thunks';
import { useAppDispatch } from '../../store/hooks';
import type { Product } from '../../utils/catalog/product';
import { useAppNavigation } from '../navigation/routes';

/** Adds a line and goes to it. At the line limit it stays, and a toast gives the reason. */
export function useAddProduct(): (product: Product) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (product) => {
    // The second tap of a double tap lands while the screen is already leaving.
    if (navigation.isFocused() && dispatch(addProduct(product))) {
      navigation.popTo('Tabs', { screen: 'Calculator' });
    }
  };
}
