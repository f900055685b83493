import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectRackRows } from '../../../lib/store/gun-selectors';
import { useAppSelector } from '../../../lib/store/hooks';
import { CONTROL_HEIGHT, SCREEN_MARGIN } from '../../../lib/theme/metrics';
import { useLocalization } from '../../hooks/use-localization';
import type { TabScreenProps } from '../../navigation/routes';
import { ChronographChip } from '../../recording/chronograph-chip';
import { ResumeBanner } from '../../recording/resume-banner';
import { Button } from '../../ui/button';
import { CardGap } from '../../ui/divider';
import { TabHeader } from '../../ui/header';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { EmptyRack } from './empty-rack';
import { GunCard } from './gun-card';
import { UnreadableRecordsBanner } from './unreadable-records-banner';

export function RackScreen({ navigation }: TabScreenProps<'Rack'>): ReactElement {
  const { t } = useLocalization();
  const rows = useAppSelector(selectRackRows);
  const addGun = (): void => navigation.navigate('GunEditor');
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.rack')}>
          {rows.length > 0 && <ChronographChip detail="model" />}
        </TabHeader>
      }
    >
      <UnreadableRecordsBanner />
      <ResumeBanner />
      {rows.length === 0 ? (
        <EmptyRack onAddGun={addGun} />
      ) : (
        <>
          <List
            data={rows}
            keyExtractor={({ gun }) => gun.id}
            renderItem={({ item: row }) => (
              <GunCard
                row={row}
                onPress={() => navigation.navigate('GunDetail', { gunId: row.gun.id })}
              />
            )}
            ItemSeparatorComponent={CardGap}
            contentContainerStyle={styles.list}
          />
          <Button icon="plus" label={t('rack.addGun')} onPress={addGun} style={styles.addButton} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CONTROL_HEIGHT + 2 * SCREEN_MARGIN },
  addButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    paddingHorizontal: 20,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
