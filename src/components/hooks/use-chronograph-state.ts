import { useSyncExternalStore } from 'react';
import type { ChronographState } from '../../lib/chronograph/chronograph-state';
import { useServices } from './use-services';

export function useChronographState(): ChronographState {
  const { subscribe, getState } = useServices().chronographController;
  return useSyncExternalStore(subscribe, getState);
}
