import type { Gun } from '../model/gun';
import { commitLogChange } from './commit-log-change';
import { createRecord, editRecord, getRecord, type RecordFields } from './records';
import type { AppThunk } from './types';

export type GunFields = RecordFields<Gun>;

export function addGun(fields: GunFields): AppThunk<string> {
  return (dispatch, _getState, dependencies) => {
    const gun = { ...fields, ...createRecord(dependencies) };
    dispatch(commitLogChange({ saved: { guns: [gun] } }));
    return gun.id;
  };
}

export function updateGun(gunId: string, changes: Partial<GunFields>): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const gun = editRecord(getRecord(getState().log.guns, gunId), changes, getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { guns: [gun] } }));
  };
}
