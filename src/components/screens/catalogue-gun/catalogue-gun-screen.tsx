import { Fragment, type ReactElement } from 'react';
import { findCatalogueModel } from '../../../lib/catalogue/catalogue';
import { searchProjectiles } from '../../../lib/catalogue/search';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGuns } from '../../../lib/store/log-selectors';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { InsetDivider } from '../../ui/divider';
import { Header } from '../../ui/header';
import { Chevron, ListRow } from '../../ui/list-row';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption } from '../../ui/text';

export function CatalogueGunScreen({
  navigation,
  route,
}: ScreenProps<'CatalogueGun'>): ReactElement {
  const { catalogueModelId } = route.params;
  const { t, formatters } = useLocalization();
  const ownedGuns = useAppSelector(selectGuns).filter(
    (gun) => gun.catalogueModelId === catalogueModelId,
  );
  const model = findCatalogueModel(catalogueModelId);
  if (!model) return <MissingRecordScreen />;

  return (
    <Screen
      header={<Header title={model.model} subtitle={model.maker} />}
      footer={
        <Button
          icon="plus"
          label={t('catalogueGun.addToRack')}
          onPress={() => navigation.navigate('GunEditor', { catalogueModelId })}
        />
      }
    >
      <ScrollContent>
        <Section title={t('catalogueGun.calibres')}>
          <Card isList>
            {model.calibresMm.map((calibreMm, index) => (
              <Fragment key={calibreMm}>
                {index > 0 && <InsetDivider />}
                <ListRow
                  title={formatters.formatCalibre(calibreMm)}
                  description={t('catalogueGun.projectileCount', {
                    count: searchProjectiles({ query: '', calibreMm, userProjectiles: [] }).length,
                  })}
                />
              </Fragment>
            ))}
          </Card>
          <Caption>{t('catalogueGun.addHint')}</Caption>
        </Section>
        {ownedGuns.length > 0 && (
          <Section title={t('catalogueGun.inRack')}>
            <Card isList>
              {ownedGuns.map((gun) => (
                <ListRow
                  key={gun.id}
                  title={gun.name}
                  description={formatters.formatCalibre(gun.calibreMm)}
                  trailing={<Chevron />}
                  onPress={() => navigation.navigate('GunDetail', { gunId: gun.id })}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
