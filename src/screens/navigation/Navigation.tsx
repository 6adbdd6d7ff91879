import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { colors } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { ProductPickerScreen } from '../catalog/ProductPickerScreen';
import { MeasureScreen } from '../measure/MeasureScreen';
import { PalletsScreen } from '../pallets/PalletsScreen';
import { PriceListScreen } from '../priceList/PriceListScreen';
import { ProductScreen } from '../product/ProductScreen';
import { RolePickerScreen } from '../rolePicker/RolePickerScreen';
import { ShippingScreen } from '../shipping/ShippingScreen';
import { SummaryScreen } from '../summary/SummaryScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.actionText,
    background: colors.page,
    text: colors.text,
    border: colors.divider,
  },
};

export function Navigation(): ReactElement {
  const role = useAppSelector((state) => selectSettings(state).role);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={role ? 'Tabs' : 'RolePicker'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="RolePicker" component={RolePickerScreen} />
        <Stack.Screen name="ProductPicker" component={ProductPickerScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="Measure" component={MeasureScreen} />
        <Stack.Screen name="Pallets" component={PalletsScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        {role === 'customer' && <Stack.Screen name="Shipping" component={ShippingScreen} />}
        {role === 'warehouse' && <Stack.Screen name="PriceList" component={PriceListScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
