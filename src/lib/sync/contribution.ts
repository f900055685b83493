import { getShotStringVelocities } from '../analysis/shot-string-analysis';
import type { Contribution } from '../api/api-client';
import type { Unsubscribe } from '../dependencies';
import type { ShotString } from '../model/shot-string';
import { selectAccount, selectIsBackupEnabled } from '../store/account-slice';
import { UNSENT_CONTRIBUTION, updateBackupRecords } from '../store/backup-thunks';
import { selectRecordingShotString } from '../store/log-selectors';
import type { AppStore, RootState } from '../store/types';

const MIN_CONTRIBUTED_SHOTS = 5;

/** Returns null for a string with a user projectile or too few included shots. */
export function buildContribution(shotString: ShotString): Contribution | null {
  const { id, projectile } = shotString;
  if (projectile.source !== 'catalogue') return null;
  const plateauMps = getShotStringVelocities(shotString, 'plateau');
  const velocitiesMps = plateauMps.length > 0 ? plateauMps : getShotStringVelocities(shotString);
  if (velocitiesMps.length < MIN_CONTRIBUTED_SHOTS) return null;
  return { stringId: id, projectileId: projectile.id, velocitiesMps: [...velocitiesMps] };
}

export function getFingerprint({ projectileId, velocitiesMps }: Contribution): string {
  return `${projectileId}:${velocitiesMps.join()}`;
}

export function selectIsSharing(state: RootState): boolean {
  return selectIsBackupEnabled(state) && selectAccount(state).isSharingEnabled === true;
}

/** Marks a string as eligible for contribution when it is finished while sharing is enabled. */
export function watchFinishedRecordings(store: AppStore): Unsubscribe {
  let recordingId: string | undefined;
  return store.subscribe(() => {
    const state = store.getState();
    const previousId = recordingId;
    recordingId = selectRecordingShotString(state)?.id;
    if (!previousId || previousId === recordingId || !selectIsSharing(state)) return;

    const isFinished = state.log.shotStrings[previousId]?.status === 'finished';
    const backupRecord = state.log.backupRecords[previousId];
    if (isFinished && !backupRecord?.contribution) {
      store.dispatch(updateBackupRecords([{ id: previousId, contribution: UNSENT_CONTRIBUTION }]));
    }
  });
}
