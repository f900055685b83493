import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CatalogueScreen } from '../screens/catalogue/catalogue-screen';
import { CompareScreen } from '../screens/compare/compare-screen';
import { ProfileScreen } from '../screens/profile/profile-screen';
import { RackScreen } from '../screens/rack/rack-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import type { TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RootTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Rack" component={RackScreen} />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      <Tabs.Screen name="Catalogue" component={CatalogueScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
