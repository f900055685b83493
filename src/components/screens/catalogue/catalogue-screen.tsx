import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogueModel } from '../../../lib/catalogue/catalogue';
import { searchModels, searchProjectiles } from '../../../lib/catalogue/search';
import type { Projectile } from '../../../lib/model/projectile';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectUserProjectiles } from '../../../lib/store/log-selectors';
import { SCREEN_MARGIN } from '../../../lib/theme/metrics';
import { SearchField } from '../../forms/search-field';
import { useLocalization } from '../../hooks/use-localization';
import type { TabScreenProps } from '../../navigation/routes';
import { AddProjectileSheet } from '../../projectiles/add-projectile-sheet';
import { ProjectileRow } from '../../projectiles/projectile-row';
import { InsetDivider } from '../../ui/divider';
import { TabHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { PinnedContent } from '../../ui/pinned-content';
import { Screen } from '../../ui/screen';
import { SearchResultList } from '../../ui/search-result-list';
import { SegmentedControl } from '../../ui/segmented-control';
import { CalibreFilter } from './calibre-filter';
import { CatalogueModelRow } from './catalogue-model-row';
import { NoMatches } from './no-matches';

const CATEGORIES = ['guns', 'projectiles'] as const;

export function CatalogueScreen({ navigation }: TabScreenProps<'Catalogue'>): ReactElement {
  const { t } = useLocalization();
  const userProjectiles = useAppSelector(selectUserProjectiles);
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>('projectiles');
  const [query, setQuery] = useState('');
  const [calibreMm, setCalibreMm] = useState<number | null>(null);
  const [isAddingProjectile, setIsAddingProjectile] = useState(false);
  const isShowingGuns = category === 'guns';
  const results = isShowingGuns
    ? searchModels({ query, calibreMm })
    : searchProjectiles({ query, calibreMm, userProjectiles });
  // A query that found nothing is most likely the name of the missing entry.
  const suggestedName = results.length === 0 ? query.trim() : undefined;

  function addOwnEntry(): void {
    if (isShowingGuns) navigation.navigate('GunEditor', { name: suggestedName });
    else setIsAddingProjectile(true);
  }

  function openProjectile({ id }: Projectile): void {
    navigation.navigate('ProjectileDetail', { projectileId: id });
  }

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.catalogue')}>
          <IconButton
            icon="plus"
            label={t(isShowingGuns ? 'rack.addGun' : 'catalogue.addProjectile')}
            onPress={addOwnEntry}
          />
        </TabHeader>
      }
    >
      <PinnedContent>
        <SearchField
          label={t(isShowingGuns ? 'catalogue.searchGuns' : 'catalogue.searchProjectiles')}
          value={query}
          onChange={setQuery}
        />
      </PinnedContent>
      <SearchResultList<CatalogueModel | Projectile>
        query={query}
        data={results}
        keyExtractor={({ id }) => id}
        getItemType={() => category}
        // The filters scroll away, which leaves room for results above a small phone's keyboard.
        ListHeaderComponent={
          <>
            <View style={styles.categories}>
              <SegmentedControl
                label={t('catalogue.category')}
                options={CATEGORIES.map((value) => ({ value, label: t(`catalogue.${value}`) }))}
                value={category}
                onChange={setCategory}
              />
            </View>
            <CalibreFilter value={calibreMm} onChange={setCalibreMm} />
          </>
        }
        renderItem={({ item }) =>
          'model' in item ? (
            <CatalogueModelRow
              model={item}
              onPress={() => navigation.navigate('CatalogueGun', { catalogueModelId: item.id })}
            />
          ) : (
            <ProjectileRow projectile={item} onPress={() => openProjectile(item)} />
          )
        }
        ItemSeparatorComponent={InsetDivider}
        ListEmptyComponent={
          <NoMatches
            calibreMm={calibreMm}
            onAddOwn={addOwnEntry}
            onClearFilter={() => setCalibreMm(null)}
          />
        }
      />
      {isAddingProjectile && (
        <AddProjectileSheet
          initialFields={{ name: suggestedName, calibreMm: calibreMm ?? undefined }}
          onAdd={openProjectile}
          onClose={() => setIsAddingProjectile(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ categories: { paddingHorizontal: SCREEN_MARGIN } });
