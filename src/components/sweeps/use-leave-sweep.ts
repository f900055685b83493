import { StackActions, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../navigation/routes';

/** The screens from which a sweep or one of its steps is first opened. */
const ENTRY_ROUTE_NAMES: string[] = [
  'Tabs',
  'GunDetail',
  'ProjectileDetail',
] satisfies (keyof StackRoutes)[];

/** Returns a function that closes every screen of a deleted sweep, however many are stacked. */
export function useLeaveSweep(): () => void {
  const navigation = useNavigation();
  return () => {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const screenCount = routes.findIndex(({ name }) => ENTRY_ROUTE_NAMES.includes(name));
    navigation.dispatch(StackActions.pop(screenCount));
  };
}
