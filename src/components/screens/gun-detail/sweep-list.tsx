import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectRecordingShotString } from '../../../lib/store/log-selectors';
import { selectGunSweepAnalyses } from '../../../lib/store/sweep-selectors';
import { useLocalization } from '../../hooks/use-localization';
import { CardGap } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { LIST_CONTENT_STYLE, ScrollContent } from '../../ui/screen';
import { SweepCard } from './sweep-card';

/** The gun's sweeps, best first. */
export function SweepList({ gunId }: { gunId: string }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const analyses = useAppSelector((state) => selectGunSweepAnalyses(state, gunId));
  const recordingSweepId = useAppSelector(
    (state) => selectRecordingShotString(state)?.sweepStep?.sweepId,
  );

  function openSweep(sweepId: string): void {
    if (sweepId === recordingSweepId) navigation.navigate('LiveSweep', undefined, { pop: true });
    else navigation.navigate('SweepResult', { sweepId });
  }

  if (analyses.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="chart-bell-curve-cumulative"
          title={t('sweepList.emptyTitle')}
          message={t('sweepList.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={analyses}
      extraData={recordingSweepId}
      keyExtractor={({ sweep }) => sweep.id}
      renderItem={({ item: analysis }) => (
        <SweepCard
          analysis={analysis}
          isRecording={analysis.sweep.id === recordingSweepId}
          onPress={() => openSweep(analysis.sweep.id)}
        />
      )}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
