import type { CloudDependencies } from '../../src/lib/dependencies';

export interface FakeNetwork extends Pick<CloudDependencies, 'connectivity' | 'fetch'> {
  controls: { setAirplaneMode(isEnabled: boolean): void };
}

/** Passes requests to `onlineFetch`, except in airplane mode. */
export function createFakeNetwork(onlineFetch: CloudDependencies['fetch']): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    connectivity: {
      onChange(listener) {
        listeners.add(listener);
        listener(isConnected);
        return () => listeners.delete(listener);
      },
    },
    async fetch(request) {
      if (!isConnected) throw new TypeError('Network request failed');
      return onlineFetch(request);
    },
    controls: {
      setAirplaneMode(isEnabled) {
        isConnected = !isEnabled;
        listeners.forEach((listener) => listener(isConnected));
      },
    },
  };
}
