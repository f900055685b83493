import { type ReactElement, useMemo, useState } from 'react';
import { MIN_COMPARED_COUNT } from '../../../lib/comparison/series';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectFinishedShotStrings } from '../../../lib/store/log-selectors';
import { useLocalization } from '../../hooks/use-localization';
import type { TabRoutes, TabScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TabHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScrollContent } from '../../ui/screen';
import { ComparisonCards } from './comparison-cards';
import { StringPickerSheet } from './string-picker-sheet';

export function CompareScreen({ navigation, route }: TabScreenProps<'Compare'>): ReactElement {
  const { t } = useLocalization();
  const finishedShotStrings = useAppSelector(selectFinishedShotStrings);
  // A deleted string's id stays selected, so that Undo restores the comparison.
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [appliedParams, setAppliedParams] = useState<TabRoutes['Compare']>();
  const hasEnoughStrings = finishedShotStrings.length >= MIN_COMPARED_COUNT;
  // Each navigation creates a new params object, so the same string can start a comparison twice.
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setSelectedIds([route.params.shotStringId]);
    setIsPickerOpen(hasEnoughStrings);
  }
  const shotStrings = useMemo(
    () => selectedIds.flatMap((id) => finishedShotStrings.find((other) => other.id === id) ?? []),
    [selectedIds, finishedShotStrings],
  );
  const isComparing = shotStrings.length >= MIN_COMPARED_COUNT;
  const missingCount = selectedIds.length - shotStrings.length;
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.compare')}>
          {isComparing && (
            <IconButton icon="playlist-edit" label={t('compare.choose')} onPress={openPicker} />
          )}
        </TabHeader>
      }
    >
      <ScrollContent>
        {missingCount > 0 && (
          <Banner
            color="tertiary"
            icon="alert-outline"
            title={t('compare.missingTitle', { count: missingCount })}
            message={t('compare.missingMessage')}
            onDismiss={() => setSelectedIds(shotStrings.map(({ id }) => id))}
          />
        )}
        {isComparing && <ComparisonCards shotStrings={shotStrings} />}
        {!isComparing && hasEnoughStrings && (
          <EmptyState
            illustration="compare-horizontal"
            title={t('compare.startTitle')}
            message={t('compare.startMessage')}
          >
            <Button label={t('compare.choose')} onPress={openPicker} />
          </EmptyState>
        )}
        {!hasEnoughStrings && (
          <EmptyState
            illustration="compare-horizontal"
            title={t(finishedShotStrings.length === 0 ? 'compare.noStrings' : 'compare.oneString')}
            message={t('compare.tooFewStringsMessage')}
          >
            <Button label={t('compare.openRack')} onPress={() => navigation.navigate('Rack')} />
          </EmptyState>
        )}
      </ScrollContent>
      {isPickerOpen && (
        <StringPickerSheet
          comparedShotStrings={shotStrings}
          onConfirm={(ids) => {
            setSelectedIds(ids);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
