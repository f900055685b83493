import type { KeyValueStorage } from '../dependencies';

export const WRITE_RETRY_DELAY_MS = 2000;

export interface Write {
  key: string;
  /** Null removes the key. */
  value: string | null;
}

export interface WriteStatus {
  pendingWriteCount: number;
  /** True from a failed write until the next successful one. */
  hasWriteFailed: boolean;
}

export interface WriteQueue {
  enqueue(writes: Write[]): void;
  /** Starts the pending writes. Resolves to true when all are stored, or false when one fails. */
  flush(): Promise<boolean>;
}

/**
 * Performs one write at a time, in order. A failed write stays at the head of the queue, so the
 * storage always holds a prefix of the history of writes.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onStatusChange: (status: WriteStatus) => void,
): WriteQueue {
  const pendingWrites: Write[] = [];
  let hasWriteFailed = false;
  let activeFlush: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportStatus(): void {
    onStatusChange({ pendingWriteCount: pendingWrites.length, hasWriteFailed });
  }

  async function performWrite({ key, value }: Write): Promise<boolean> {
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      return true;
    } catch {
      return false;
    }
  }

  async function drainQueue(): Promise<boolean> {
    clearTimeout(retryTimer);
    try {
      for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
        hasWriteFailed = !(await performWrite(write));
        if (hasWriteFailed) retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
        else pendingWrites.shift();
        reportStatus();
        if (hasWriteFailed) return false;
      }
      return true;
    } finally {
      activeFlush = null;
    }
  }

  function flush(): Promise<boolean> {
    if (pendingWrites.length === 0) return Promise.resolve(true);
    const result = (activeFlush ??= drainQueue());
    reportStatus();
    return result;
  }

  function enqueue(writes: Write[]): void {
    for (const write of writes) {
      // Each shot rewrites its whole string, so a lasting failure would accumulate every version.
      // The first element stays, because it may be in progress.
      const supersedesLast = pendingWrites.length > 1 && pendingWrites.at(-1)?.key === write.key;
      if (hasWriteFailed && supersedesLast) pendingWrites.pop();
      pendingWrites.push(write);
    }
  }

  return { enqueue, flush };
}
