import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';
import { calculateEnergyJoules } from '../../lib/analysis/energy';
import { exceedsEnergyLimit } from '../../lib/analysis/energy-limit';
import { getShotRole } from '../../lib/analysis/shot-role';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import type { Shot, ShotString } from '../../lib/model/shot-string';
import { useAppSelector } from '../../lib/store/hooks';
import { selectGun } from '../../lib/store/log-selectors';
import { CARD_GAP } from '../../lib/theme/metrics';
import { useLocalization } from '../hooks/use-localization';
import { Deferred } from '../ui/deferred';
import { List } from '../ui/list';
import { LIST_CONTENT_STYLE } from '../ui/screen';
import { Column } from '../ui/stack';
import { ShotRow } from './shot-row';
import { ShotSheet } from './shot-sheet';
import { useToggleExclusion } from './use-toggle-exclusion';

interface ShotListProps {
  shotString: ShotString;
  order: 'newestFirst' | 'oldestFirst';
  /** Scrolls with the list, above the first row. */
  children: ReactNode;
}

const ListHeaderContext = createContext<ReactNode>(null);

/**
 * The content above the rows updates in the frame of a new shot, and the rows follow at a lower
 * priority. The header reaches FlashList through a context, because a changed prop would make it
 * measure and lay out every row.
 */
export function ShotList({ shotString, order, children }: ShotListProps): ReactElement {
  return (
    <ListHeaderContext value={children}>
      <Deferred>
        <ShotRows shotString={shotString} order={order} />
      </Deferred>
    </ListHeaderContext>
  );
}

function ListHeader(): ReactElement {
  return (
    <Column gap={CARD_GAP} style={{ paddingBottom: 4 }}>
      {useContext(ListHeaderContext)}
    </Column>
  );
}

function ShotRows({ shotString, order }: Omit<ShotListProps, 'children'>): ReactElement {
  const { formatters } = useLocalization();
  const toggleExclusion = useToggleExclusion(shotString.id);
  const energyLimitJoules = useAppSelector(
    (state) => selectGun(state, shotString.gunId)?.energyLimitJoules ?? null,
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectShot = useCallback((shot: Shot) => setSelectedIndex(shot.index), []);
  const { shots, projectile } = shotString;
  const orderedShots = useMemo(
    () => (order === 'newestFirst' ? [...shots].reverse() : shots),
    [order, shots],
  );
  const { statistics, plateau } = analyseShotString(shotString);
  const selectedShot = selectedIndex === null ? undefined : shots[selectedIndex - 1];

  function renderShot({ item: shot }: { item: Shot }): ReactElement {
    const energyJoules = calculateEnergyJoules(shot.velocityMps, projectile.weightGr);
    const differenceMps = shot.velocityMps - (statistics.meanMps ?? shot.velocityMps);
    return (
      <ShotRow
        shot={shot}
        role={getShotRole(shot, plateau)}
        difference={formatters.formatDifference('velocity', differenceMps)}
        energy={formatters.formatQuantity(
          energyLimitJoules === null ? 'energy' : 'preciseEnergy',
          energyJoules,
        )}
        isOverLimit={exceedsEnergyLimit(shot, projectile.weightGr, energyLimitJoules ?? Infinity)}
        onPress={selectShot}
        onToggleExclusion={toggleExclusion}
      />
    );
  }

  return (
    <>
      <List
        data={orderedShots}
        keyExtractor={getShotKey}
        renderItem={renderShot}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={ListHeader}
      />
      {selectedShot && (
        <ShotSheet
          shotStringId={shotString.id}
          shot={selectedShot}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}

function getShotKey(shot: Shot): string {
  return String(shot.index);
}
