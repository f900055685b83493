import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findCatalogueProjectile } from '../../../lib/catalogue/catalogue';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectUserProjectile } from '../../../lib/store/log-selectors';
import { selectProjectileShotStrings } from '../../../lib/store/projectile-selectors';
import { CARD_GAP, SCREEN_MARGIN } from '../../../lib/theme/metrics';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { ShotStringSummaryRow } from '../../shots/shot-string-summary-row';
import { Header } from '../../ui/header';
import { List } from '../../ui/list';
import { ListHeading } from '../../ui/list-heading';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CommunityCard } from './community-card';
import { CatalogueProjectileActions, UserProjectileActions } from './projectile-actions';
import { ProjectileFactsCard } from './projectile-facts-card';

export function ProjectileDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProjectileDetail'>): ReactElement {
  const { projectileId } = route.params;
  const { t } = useLocalization();
  const userProjectile = useAppSelector((state) => selectUserProjectile(state, projectileId));
  const groups = useAppSelector((state) => selectProjectileShotStrings(state, projectileId));
  const projectile = userProjectile ?? findCatalogueProjectile(projectileId);
  if (!projectile) return <MissingRecordScreen />;

  const isOwn = projectile.source === 'user';
  const Actions = isOwn ? UserProjectileActions : CatalogueProjectileActions;
  const rows = groups.flatMap(({ gun, shotStrings }) =>
    shotStrings.map((shotString, index) => ({ gun, shotString, isFirstOfGun: index === 0 })),
  );
  return (
    <Screen
      header={<Header title={t(`projectile.kinds.${projectile.kind}`)} />}
      footer={<Actions projectile={projectile} />}
    >
      <List
        data={rows}
        keyExtractor={({ shotString }) => shotString.id}
        ListHeaderComponent={
          <Column gap={CARD_GAP} style={styles.header}>
            <ProjectileFactsCard projectile={projectile} />
            {!isOwn && <CommunityCard projectileId={projectileId} />}
            <Section title={t('projectile.strings')}>
              {rows.length === 0 && (
                <Text color="onSurfaceVariant">{t('projectile.noStrings')}</Text>
              )}
            </Section>
          </Column>
        }
        renderItem={({ item: { gun, shotString, isFirstOfGun } }) => (
          <>
            {isFirstOfGun && <ListHeading title={gun.name} />}
            <ShotStringSummaryRow
              shotString={shotString}
              onPress={() => navigation.navigate('StringResult', { shotStringId: shotString.id })}
            />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_MARGIN } });
