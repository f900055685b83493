import type { Reading } from '../model/reading';

export type SequenceResult = { status: 'repeated' } | { status: 'new'; missedShotCount: number };

export interface SequenceTracker {
  /** Forgets which numbers were seen, but keeps the last one to detect shots fired meanwhile. */
  startConnection(): void;
  trackReading(reading: Reading): SequenceResult;
}

/**
 * An earlier sequence number is a repeat only if its timestamp matches too. Otherwise the counter
 * has restarted or wrapped, and the reading is a new shot.
 */
export function createSequenceTracker(): SequenceTracker {
  const timestampsBySequenceNumber = new Map<number, number>();
  let lastSequenceNumber: number | null = null;

  return {
    startConnection: () => timestampsBySequenceNumber.clear(),
    trackReading({ sequenceNumber, timestampMs }) {
      const seenAtMs = timestampsBySequenceNumber.get(sequenceNumber);
      const repeatsLastReading = seenAtMs !== undefined && sequenceNumber === lastSequenceNumber;
      if (repeatsLastReading || seenAtMs === timestampMs) {
        return { status: 'repeated' };
      }
      const increment = sequenceNumber - (lastSequenceNumber ?? sequenceNumber);
      timestampsBySequenceNumber.set(sequenceNumber, timestampMs);
      lastSequenceNumber = sequenceNumber;
      return { status: 'new', missedShotCount: Math.max(0, increment - 1) };
    },
  };
}
