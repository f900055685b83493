import type { Unsubscribe } from '../dependencies';

export interface Emitter<Arguments extends unknown[]> {
  subscribe(listener: (...values: Arguments) => void): Unsubscribe;
  emit(...values: Arguments): void;
  hasListeners(): boolean;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(...values) {
      [...listeners].forEach((listener) => listener(...values));
    },
    hasListeners: () => listeners.size > 0,
  };
}
