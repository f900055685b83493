import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CatalogueGunScreen } from '../screens/catalogue-gun/catalogue-gun-screen';
import { ConnectScreen } from '../screens/connect/connect-screen';
import { GunDetailScreen } from '../screens/gun-detail/gun-detail-screen';
import { GunEditorScreen } from '../screens/gun-editor/gun-editor-screen';
import { ImportScreen } from '../screens/import/import-screen';
import { LiveStringScreen } from '../screens/live-string/live-string-screen';
import { LiveSweepScreen } from '../screens/live-sweep/live-sweep-screen';
import { ProjectileDetailScreen } from '../screens/projectile-detail/projectile-detail-screen';
import { StringEditorScreen } from '../screens/string-editor/string-editor-screen';
import { StringResultScreen } from '../screens/string-result/string-result-screen';
import { StringSetupScreen } from '../screens/string-setup/string-setup-screen';
import { SweepEditorScreen } from '../screens/sweep-editor/sweep-editor-screen';
import { SweepResultScreen } from '../screens/sweep-result/sweep-result-screen';
import { SweepSetupScreen } from '../screens/sweep-setup/sweep-setup-screen';
import { RootTabs } from './root-tabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="GunEditor" component={GunEditorScreen} />
      <Stack.Screen name="GunDetail" component={GunDetailScreen} />
      <Stack.Screen name="StringSetup" component={StringSetupScreen} />
      <Stack.Screen name="LiveString" component={LiveStringScreen} />
      <Stack.Screen name="StringResult" component={StringResultScreen} />
      <Stack.Screen name="StringEditor" component={StringEditorScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="SweepSetup" component={SweepSetupScreen} />
      <Stack.Screen name="LiveSweep" component={LiveSweepScreen} />
      <Stack.Screen name="SweepResult" component={SweepResultScreen} />
      <Stack.Screen name="SweepEditor" component={SweepEditorScreen} />
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen name="CatalogueGun" component={CatalogueGunScreen} />
      <Stack.Screen name="ProjectileDetail" component={ProjectileDetailScreen} />
    </Stack.Navigator>
  );
}
