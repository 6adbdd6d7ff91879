import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Orders' | 'Calculator' | 'Catalog' | 'Settings', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RolePicker: undefined;
  ProductPicker: undefined;
  Product: { productId: string };
  Measure: { lineId: string };
  Pallets: undefined;
  Shipping: undefined;
  Summary: undefined;
  PriceList: { productId: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
