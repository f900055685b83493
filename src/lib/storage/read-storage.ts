import type { z } from 'zod';
import type { KeyValueStorage } from '../dependencies';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  SLICE_NAMES,
  SLICE_SCHEMAS,
  type RecordLists,
  type StoredSlices,
} from './schemas';
import { decodeValue, getRecordKey, getSliceKey, KEY_PREFIX } from './stored-format';

export type ReadResult =
  | { status: 'read'; records: RecordLists; slices: StoredSlices; unreadableRecordCount: number }
  | { status: 'readFailed' | 'newerFormat' };

/** Reads and validates every stored value. Never writes. */
export async function readStorage(storage: KeyValueStorage): Promise<ReadResult> {
  let entries: Awaited<ReturnType<KeyValueStorage['multiGet']>>;
  try {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  } catch {
    return { status: 'readFailed' };
  }

  const failures: ('unreadable' | 'newerFormat')[] = [];
  function decodeEntries(isMatch: (key: string) => boolean, schema: z.ZodType): unknown[] {
    return entries.flatMap(([key, text]) => {
      if (!isMatch(key)) return [];
      const value = decodeValue(text ?? '', schema);
      if (value.status === 'decoded') return [value.data];
      failures.push(value.status);
      return [];
    });
  }

  const records: RecordLists = Object.fromEntries(
    COLLECTION_NAMES.map((name) => {
      const keyPrefix = getRecordKey(name, '');
      return [name, decodeEntries((key) => key.startsWith(keyPrefix), COLLECTION_SCHEMAS[name])];
    }),
  );
  const slices: StoredSlices = Object.fromEntries(
    SLICE_NAMES.map((name) => {
      const sliceKey = getSliceKey(name);
      return [name, decodeEntries((key) => key === sliceKey, SLICE_SCHEMAS[name])[0]];
    }),
  );

  if (failures.includes('newerFormat')) return { status: 'newerFormat' };
  return { status: 'read', records, slices, unreadableRecordCount: failures.length };
}
