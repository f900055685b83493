import type { UserProjectile } from '../model/projectile';
import { commitLogChange } from './commit-log-change';
import { createRecord, editRecord, getRecord, type RecordFields } from './records';
import type { AppThunk } from './types';

export type UserProjectileFields = Omit<RecordFields<UserProjectile>, 'source'>;

export function addUserProjectile(fields: UserProjectileFields): AppThunk<string> {
  return (dispatch, _getState, dependencies) => {
    const projectile: UserProjectile = { ...fields, ...createRecord(dependencies), source: 'user' };
    dispatch(commitLogChange({ saved: { userProjectiles: [projectile] } }));
    return projectile.id;
  };
}

export function updateUserProjectile(
  projectileId: string,
  changes: Partial<UserProjectileFields & Pick<UserProjectile, 'deletedAt'>>,
): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const projectile = getRecord(getState().log.userProjectiles, projectileId);
    const editedProjectile = editRecord(projectile, changes, getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { userProjectiles: [editedProjectile] } }));
  };
}

export function deleteUserProjectile(projectileId: string): AppThunk {
  return (dispatch, _getState, { getCurrentTimeMs }) =>
    dispatch(updateUserProjectile(projectileId, { deletedAt: getCurrentTimeMs() }));
}

export function restoreUserProjectile(projectileId: string): AppThunk {
  return updateUserProjectile(projectileId, { deletedAt: null });
}
