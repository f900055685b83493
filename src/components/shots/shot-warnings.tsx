import { type ReactElement, useState } from 'react';
import { findEnergyLimitExceedance } from '../../lib/analysis/energy-limit';
import { findLikelyMisreadIndexes } from '../../lib/analysis/misread';
import type { ShotString } from '../../lib/model/shot-string';
import { useAppDispatch } from '../../lib/store/hooks';
import { toggleShotExclusion } from '../../lib/store/shot-thunks';
import { useLocalization } from '../hooks/use-localization';
import { Banner } from '../ui/banner';

interface ShotWarningsProps {
  shotString: ShotString;
  energyLimitJoules: number | null;
}

/** Renders nothing until a shot exceeds the energy limit or looks like a misread. */
export function ShotWarnings({ shotString, energyLimitJoules }: ShotWarningsProps): ReactElement {
  return (
    <>
      <EnergyLimitBanner
        shots={shotString.shots}
        projectile={shotString.projectile}
        energyLimitJoules={energyLimitJoules}
      />
      <MisreadBanner key={shotString.id} shotString={shotString} />
    </>
  );
}

export function EnergyLimitBanner({
  shots,
  projectile,
  energyLimitJoules,
}: Pick<ShotString, 'shots' | 'projectile'> & {
  energyLimitJoules: number | null;
}): ReactElement | null {
  const { t, formatters } = useLocalization();
  const exceedance = findEnergyLimitExceedance({ shots, projectile }, energyLimitJoules);
  if (!exceedance) return null;
  return (
    <Banner
      color="error"
      icon="alert-outline"
      title={t('energyLimit.exceededTitle', {
        count: exceedance.shotIndexes.length,
        limit: formatters.formatQuantity('energyLimit', energyLimitJoules),
      })}
      message={t('energyLimit.exceededMessage', {
        energy: formatters.formatQuantity('preciseEnergy', exceedance.maxEnergyJoules),
      })}
    />
  );
}

function MisreadBanner({ shotString }: { shotString: ShotString }): ReactElement | null {
  const { t, formatters } = useLocalization();
  const dispatch = useAppDispatch();
  const [dismissedIndexes, setDismissedIndexes] = useState<number[]>([]);
  const index = findLikelyMisreadIndexes(shotString.shots).find(
    (candidate) => !dismissedIndexes.includes(candidate),
  );
  const shot = index === undefined ? undefined : shotString.shots[index - 1];
  if (!shot) return null;
  return (
    <Banner
      color="tertiary"
      icon="help-circle-outline"
      title={t('misread.title', { index: shot.index })}
      message={t('misread.message', {
        velocity: formatters.formatQuantity('velocity', shot.velocityMps),
      })}
      action={{
        label: t('misread.action'),
        onPress: () => dispatch(toggleShotExclusion(shotString.id, shot.index)),
      }}
      onDismiss={() => setDismissedIndexes([...dismissedIndexes, shot.index])}
    />
  );
}
