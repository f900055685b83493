import { useCallback } from 'react';
import type { Shot } from '../../lib/model/shot-string';
import { useAppDispatch } from '../../lib/store/hooks';
import { toggleShotExclusion } from '../../lib/store/shot-thunks';
import { useServices } from '../hooks/use-services';

/** Returns the handler of a long press on a shot's row or point. */
export function useToggleExclusion(shotStringId: string): (shot: Shot) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices().dependencies;
  return useCallback(
    (shot) => {
      haptics.signalShot();
      dispatch(toggleShotExclusion(shotStringId, shot.index));
    },
    [dispatch, haptics, shotStringId],
  );
}
