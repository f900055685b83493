import { type ReactElement, useState } from 'react';
import { listPickerEntries } from '../../lib/catalogue/picker-entries';
import type { Projectile } from '../../lib/model/projectile';
import { useAppSelector } from '../../lib/store/hooks';
import { selectUserProjectiles } from '../../lib/store/log-selectors';
import { selectRecentProjectiles } from '../../lib/store/projectile-selectors';
import { SearchField } from '../forms/search-field';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ListHeading } from '../ui/list-heading';
import { PinnedContent } from '../ui/pinned-content';
import { SearchResultList } from '../ui/search-result-list';
import { Sheet } from '../ui/sheet';
import { AddProjectileSheet } from './add-projectile-sheet';
import { ProjectileRow } from './projectile-row';

interface ProjectilePickerSheetProps {
  selectedId: string | undefined;
  calibreMm: number;
  onSelect: (projectile: Projectile) => void;
  onClose: () => void;
}

export function ProjectilePickerSheet({
  selectedId,
  calibreMm,
  onSelect,
  onClose,
}: ProjectilePickerSheetProps): ReactElement {
  const { t, formatters } = useLocalization();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const userProjectiles = useAppSelector(selectUserProjectiles);
  const recentProjectiles = useAppSelector(selectRecentProjectiles);
  if (isAdding) {
    return (
      <AddProjectileSheet
        initialFields={{ name: query.trim(), calibreMm }}
        onAdd={onSelect}
        onClose={() => setIsAdding(false)}
      />
    );
  }

  const recentProjectileIds = recentProjectiles.map(({ id }) => id);
  const entries = listPickerEntries({ query, calibreMm, userProjectiles, recentProjectileIds });
  const calibre = formatters.formatCalibre(calibreMm);
  return (
    <Sheet
      layout="fullHeight"
      title={t('projectilePicker.title', { calibre })}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('catalogue.addOwn')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <PinnedContent>
        <SearchField label={t('catalogue.searchProjectiles')} value={query} onChange={setQuery} />
      </PinnedContent>
      <SearchResultList
        query={query}
        data={entries}
        keyExtractor={({ projectile }) => projectile.id}
        renderItem={({ item: { section, projectile }, index }) => (
          <>
            {section !== entries[index - 1]?.section && (
              <ListHeading title={t(`projectilePicker.sections.${section}`)} />
            )}
            <ProjectileRow
              projectile={projectile}
              isSelected={projectile.id === selectedId}
              onPress={() => onSelect(projectile)}
            />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="magnify"
            title={t('catalogue.noMatchTitle')}
            message={t('projectilePicker.noMatchMessage', { calibre })}
          />
        }
      />
    </Sheet>
  );
}
