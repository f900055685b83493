import { type ReactElement, useMemo, useState } from 'react';
import {
  type Candidate,
  filterCandidates,
  listCandidates,
} from '../../../lib/comparison/candidates';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  toggleSelectedId,
} from '../../../lib/comparison/series';
import { joinDetails } from '../../../lib/i18n/descriptions';
import type { ShotString } from '../../../lib/model/shot-string';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectFinishedShotStrings, selectGuns } from '../../../lib/store/log-selectors';
import { SearchField } from '../../forms/search-field';
import { useLocalization } from '../../hooks/use-localization';
import { ShotStringSummaryRow } from '../../shots/shot-string-summary-row';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListHeading } from '../../ui/list-heading';
import { PinnedContent } from '../../ui/pinned-content';
import { SearchResultList } from '../../ui/search-result-list';
import { Sheet } from '../../ui/sheet';
import { Caption } from '../../ui/text';
import { SeriesBadge } from './series-badge';

interface StringPickerSheetProps {
  comparedShotStrings: readonly ShotString[];
  onConfirm: (selectedIds: readonly string[]) => void;
  onClose: () => void;
}

export function StringPickerSheet({
  comparedShotStrings,
  onConfirm,
  onClose,
}: StringPickerSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const guns = useAppSelector(selectGuns);
  const shotStrings = useAppSelector(selectFinishedShotStrings);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<readonly string[]>(() =>
    comparedShotStrings.map(({ id }) => id),
  );
  const candidates = useMemo(
    () => listCandidates(localization, { guns, shotStrings, comparedShotStrings }),
    [localization, guns, shotStrings, comparedShotStrings],
  );
  const matches = filterCandidates(candidates, query);
  const isFull = selectedIds.length === MAX_COMPARED_COUNT;

  function renderCandidate(candidate: Candidate, index: number): ReactElement {
    const { gun, shotString, isCompared } = candidate;
    const offset = selectedIds.indexOf(shotString.id);
    const isSelected = offset >= 0;
    const isDisabled = isFull && !isSelected;
    return (
      <>
        {!isSameSection(candidate, matches[index - 1]) && (
          <ListHeading title={isCompared ? t('comparePicker.compared') : gun.name} />
        )}
        <ShotStringSummaryRow
          role="checkbox"
          aria-checked={isSelected}
          disabled={isDisabled}
          color={isDisabled ? 'onSurfaceVariant' : undefined}
          shotString={shotString}
          description={joinDetails([
            isCompared && gun.name,
            shotString.sweepStep && t('comparePicker.sweepStep'),
            shotString.projectile.name,
          ])}
          leading={<SeriesBadge offset={isSelected ? offset : null} />}
          onPress={() => setSelectedIds((ids) => toggleSelectedId(ids, shotString.id))}
        />
      </>
    );
  }

  return (
    <Sheet
      layout="fullHeight"
      title={t('compare.choose')}
      onClose={onClose}
      footer={
        <>
          <Caption aria-live="polite" align="center">
            {isFull
              ? t('comparePicker.full')
              : t('comparePicker.selectedCount', { selectedCount: selectedIds.length })}
          </Caption>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('comparePicker.clear')}
              disabled={selectedIds.length === 0}
              onPress={() => setSelectedIds([])}
            />
            <Button
              label={t('stringResult.compare')}
              disabled={selectedIds.length < MIN_COMPARED_COUNT}
              onPress={() => onConfirm(selectedIds)}
            />
          </ButtonRow>
        </>
      }
    >
      <PinnedContent>
        <SearchField label={t('comparePicker.search')} value={query} onChange={setQuery} />
      </PinnedContent>
      <SearchResultList
        query={query}
        data={matches}
        keyExtractor={({ shotString }) => shotString.id}
        renderItem={({ item, index }) => renderCandidate(item, index)}
        ListEmptyComponent={
          <EmptyState
            illustration="magnify"
            title={t('catalogue.noMatchTitle')}
            message={t('comparePicker.noMatchMessage')}
          />
        }
      />
    </Sheet>
  );
}

function isSameSection(candidate: Candidate, previous: Candidate | undefined): boolean {
  if (previous?.isCompared !== candidate.isCompared) return false;
  return candidate.isCompared || candidate.gun === previous.gun;
}
