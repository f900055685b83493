import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Gun } from '../../../lib/model/gun';
import { selectBestShotString, selectGunShotStrings } from '../../../lib/store/gun-selectors';
import { useAppSelector } from '../../../lib/store/hooks';
import { useLocalization } from '../../hooks/use-localization';
import { ShotStringCard } from '../../shots/shot-string-card';
import { Button } from '../../ui/button';
import { CardGap } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { LIST_CONTENT_STYLE, ScrollContent } from '../../ui/screen';
import { GunNotes } from './gun-notes';

/** The gun's notes, then its finished strings, best first. */
export function ShotStringList({ gun }: { gun: Gun }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const shotStrings = useAppSelector((state) => selectGunShotStrings(state, gun.id));
  const bestShotString = useAppSelector((state) => selectBestShotString(state, gun.id));
  const notes = gun.notes === '' ? null : <GunNotes notes={gun.notes} />;

  if (shotStrings.length === 0) {
    return (
      <ScrollContent>
        {notes}
        <EmptyState
          illustration="chart-timeline-variant"
          title={t('gunDetail.emptyTitle')}
          message={t('gunDetail.emptyMessage')}
        >
          <Button
            variant="text"
            label={t('gunDetail.emptyImport')}
            onPress={() => navigation.navigate('Import', { gunId: gun.id })}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <List
      data={shotStrings}
      keyExtractor={({ id }) => id}
      // A new best tune is inserted at the top, and must not be scrolled out of view.
      renderItem={({ item: shotString }) => (
        <ShotStringCard
          shotString={shotString}
          isBestTune={shotString.id === bestShotString?.id}
          onPress={() => navigation.navigate('StringResult', { shotStringId: shotString.id })}
        />
      )}
      ListHeaderComponent={notes}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
