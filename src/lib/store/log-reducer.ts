import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecord,
  type RecordLists,
} from '../storage/schemas';

export type LogState = { [Name in CollectionName]: Record<string, CollectionRecord<Name>> };

/** One atomic change to any number of records. */
export interface LogChange {
  saved?: RecordLists;
  removedIds?: { [Name in CollectionName]?: string[] };
}

/** Changes the state only. `commitLogChange` also stores the change. */
export const logChanged = createAction<LogChange>('log/changed');

const EMPTY_LOG = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])) as LogState;

/** Written without Immer, which would traverse and freeze every shot of every loaded string. */
export function applyLogChange(log: LogState, change: LogChange): LogState {
  let nextLog = log;
  for (const name of COLLECTION_NAMES) {
    const savedRecords = change.saved?.[name] ?? [];
    const removedIds = change.removedIds?.[name] ?? [];
    if (savedRecords.length === 0 && removedIds.length === 0) continue;

    const collection = { ...log[name] };
    for (const record of savedRecords) collection[record.id] = record;
    for (const id of removedIds) delete collection[id];
    nextLog = { ...nextLog, [name]: collection };
  }
  return nextLog;
}

export function reduceLog(log: LogState = EMPTY_LOG, action: UnknownAction): LogState {
  return logChanged.match(action) ? applyLogChange(log, action.payload) : log;
}
