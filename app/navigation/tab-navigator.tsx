import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogScreen } from '../catalog/catalog-screen';
import { LeadsScreen } from '../leads/leads-screen';
import { ProfileScreen } from '../profile/profile-screen';
import { SalesScreen } from '../sales/sales-screen';
import { WalletScreen } from '../wallet/wallet-screen';
import type { TabParams } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="Sales" component={SalesScreen} />
      <Tabs.Screen name="Leads" component={LeadsScreen} />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
