import type { LogRecord } from '../model/record';
import type { StoreDependencies } from './types';

/** The fields of a record that its author provides. */
export type RecordFields<Type extends LogRecord> = Omit<Type, keyof LogRecord>;

export function createRecord({ createId, getCurrentTimeMs }: StoreDependencies): LogRecord {
  const nowMs = getCurrentTimeMs();
  return { id: createId(), createdAt: nowMs, updatedAt: nowMs, deletedAt: null };
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Returns `record` itself if `changes` changes nothing; an undefined field is no change. Otherwise
 * `updatedAt` advances, even if the clock has been set back.
 */
export function editRecord<Type extends LogRecord>(
  record: Type,
  changes: NoInfer<Partial<Type>>,
  nowMs: number,
): Type {
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !isDeepEqual(value, record[field as keyof Type]),
  );
  if (changedEntries.length === 0) return record;
  const updatedAt = Math.max(nowMs, record.updatedAt + 1);
  return { ...record, ...Object.fromEntries(changedEntries), updatedAt };
}

/** Throws if `collection` has no record with this id. */
export function getRecord<Type>(collection: Record<string, Type>, id: string): Type {
  const record = collection[id];
  if (!record) throw new Error(`The log has no record with id "${id}".`);
  return record;
}

export function sortNewestFirst<Type extends LogRecord>(records: readonly Type[]): Type[] {
  return [...records].sort((first, second) => second.createdAt - first.createdAt);
}

/** Keys records by id. Where an id repeats, the copy with the greatest `updatedAt` remains. */
export function indexById<Type extends LogRecord>(records: Type[]): Record<string, Type> {
  const oldestFirst = [...records].sort((first, second) => first.updatedAt - second.updatedAt);
  return Object.fromEntries(oldestFirst.map((record) => [record.id, record]));
}
