import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../components/Icon';
import { useLocale } from '../../components/LocaleContext';
import { colors, typeScale } from '../../components/theme';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useAppSelector } from '../../store/hooks';
import { selectOrderCount, selectOrdersLoading } from '../../store/orders/selectors';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { CatalogScreen } from '../catalog/CatalogScreen';
import { OrdersScreen } from '../orders/OrdersScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

const ICONS = {
  orders: { active: 'clipboard-text', idle: 'clipboard-text-outline' },
  calculator: { active: 'calculator-variant', idle: 'calculator-variant-outline' },
  catalog: { active: 'view-grid', idle: 'view-grid-outline' },
  settings: { active: 'cog', idle: 'cog-outline' },
} as const satisfies Record<string, Record<string, IconName>>;

export function Tabs(): ReactElement {
  const { t } = useLocale();
  const isWarehouse = useAppSelector(selectIsWarehouse);
  // The Calculator is built while the user looks for an order, so that the first opens sooner.
  const buildsAhead = useAppSelector(
    (state) => isWarehouse && !selectOrdersLoading(state) && selectOrderCount(state) > 0,
  );
  const lazy = !useAfterPaint(buildsAhead, false);
  const insets = useSafeAreaInsets();

  const tab = (name: keyof typeof ICONS): BottomTabNavigationOptions => ({
    title: t(`${name}.title`),
    tabBarAccessibilityLabel: t(`${name}.title`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={ICONS[name].active} color="actionText" />
      ) : (
        <Icon name={ICONS[name].idle} />
      ),
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeScale.tab, fontWeight: 'normal' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {isWarehouse && <Tab.Screen name="Orders" component={OrdersScreen} options={tab('orders')} />}
      <Tab.Screen
        name="Calculator"
        component={CalculatorScreen}
        options={{ ...tab('calculator'), lazy }}
      />
      <Tab.Screen name="Catalog" component={CatalogScreen} options={tab('catalog')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab('settings')} />
    </Tab.Navigator>
  );
}
