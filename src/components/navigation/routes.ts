import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ShotString } from '../../lib/model/shot-string';

export type TabRoutes = {
  Rack: undefined;
  /** `shotStringId` starts a comparison with that string. */
  Compare: { shotStringId: string } | undefined;
  Catalogue: undefined;
  Settings: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits `gunId`, or adds a gun, optionally from a catalogue model or with a typed name. */
  GunEditor: { gunId?: string; catalogueModelId?: string; name?: string } | undefined;
  GunDetail: { gunId: string };
  StringSetup: {
    gunId: string;
    prefill?: Pick<ShotString, 'projectile' | 'hammerSetting' | 'regulatorPressureBar'>;
  };
  LiveString: { isKeypadOpen: boolean } | undefined;
  StringResult: { shotStringId: string };
  StringEditor: { shotStringId: string };
  Import: { gunId: string };
  SweepSetup: { gunId: string };
  LiveSweep: { isKeypadOpen: boolean } | undefined;
  SweepResult: { sweepId: string };
  SweepEditor: { sweepId: string };
  Connect: undefined;
  CatalogueGun: { catalogueModelId: string };
  ProjectileDetail: { projectileId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // React Navigation types `useNavigation` through this global declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
