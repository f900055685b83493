import { createEmitter } from '../../src/lib/chronograph/emitter';
import type { CloudDependencies } from '../../src/lib/dependencies';

export interface FakeNetwork extends Pick<CloudDependencies, 'connectivity' | 'fetch'> {
  controls: { setAirplaneMode(isEnabled: boolean): void };
}

/** Passes requests to `onlineFetch`, except in airplane mode. */
export function createFakeNetwork(onlineFetch: CloudDependencies['fetch']): FakeNetwork {
  const connectivityChanges = createEmitter<[boolean]>();
  let isConnected = true;

  return {
    connectivity: {
      onChange(listener) {
        const unsubscribe = connectivityChanges.subscribe(listener);
        listener(isConnected);
        return unsubscribe;
      },
    },
    async fetch(request) {
      if (!isConnected) throw new TypeError('Network request failed');
      return onlineFetch(request);
    },
    controls: {
      setAirplaneMode(isEnabled) {
        isConnected = !isEnabled;
        connectivityChanges.emit(isConnected);
      },
    },
  };
}
