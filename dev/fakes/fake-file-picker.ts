import type { FilePicker } from '../../src/lib/dependencies';

interface QueuedFile {
  name: string;
  content: string;
  /** Defaults to the UTF-8 size of `content`. */
  sizeBytes?: number;
}

export interface FakeFilePicker {
  filePicker: FilePicker;
  controls: { queueFile(file: QueuedFile): void };
}

/** Picks the oldest queued file. With an empty queue it uses `fallback`, or cancels. */
export function createFakeFilePicker(fallback?: FilePicker): FakeFilePicker {
  const queue: QueuedFile[] = [];

  return {
    filePicker: {
      async pickFile() {
        const file = queue.shift();
        if (!file) return fallback?.pickFile() ?? null;
        return {
          name: file.name,
          sizeBytes: file.sizeBytes ?? new TextEncoder().encode(file.content).length,
          readText: async () => file.content,
        };
      },
    },
    controls: {
      queueFile(file) {
        queue.push(file);
      },
    },
  };
}
