import { type ReactElement, useState } from 'react';
import { getShotStringDate, getShotStringTitle, joinDetails } from '../../../lib/i18n/descriptions';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectShotString } from '../../../lib/store/log-selectors';
import { setBestShotString } from '../../../lib/store/shot-string-thunks';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { PlateauCard } from '../../shots/plateau-card';
import { ShotList } from '../../shots/shot-list';
import { ShotWarnings } from '../../shots/shot-warnings';
import { SyncStateLabel } from '../../shots/sync-state-label';
import { Button, ButtonRow } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen } from '../../ui/screen';
import { ExportSheet } from './export-sheet';
import { SetupCard } from './setup-card';
import { SpreadCard } from './spread-card';
import { StringMenu } from './string-menu';

const CHART_HEIGHT = 200;

export function StringResultScreen({
  navigation,
  route,
}: ScreenProps<'StringResult'>): ReactElement {
  const { shotStringId } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const shotString = useAppSelector((state) => selectShotString(state, shotStringId));
  const gun = useAppSelector((state) => shotString && selectGun(state, shotString.gunId));
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (!shotString || !gun) return <MissingRecordScreen />;

  const { isBest } = shotString;
  return (
    <Screen
      header={
        <Header
          title={getShotStringTitle(localization, shotString)}
          subtitle={joinDetails([gun.name, getShotStringDate(localization, shotString)])}
        >
          <IconButton
            icon={isBest ? 'star' : 'star-outline'}
            color={isBest ? 'tertiary' : 'onSurface'}
            label={t(isBest ? 'stringResult.unmarkBest' : 'stringResult.markBest')}
            onPress={() => dispatch(setBestShotString(shotStringId, !isBest))}
          />
          <StringMenu shotString={shotString} />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="compare-horizontal"
            label={t('stringResult.compare')}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Compare', params: { shotStringId } })
            }
          />
          <Button
            icon="export-variant"
            label={t('stringResult.export')}
            onPress={() => setIsExportOpen(true)}
          />
        </ButtonRow>
      }
    >
      <ShotList shotString={shotString} order="oldestFirst">
        <ShotWarnings shotString={shotString} energyLimitJoules={gun.energyLimitJoules} />
        <PlateauCard
          shotString={shotString}
          energyLimitJoules={gun.energyLimitJoules}
          chartHeight={CHART_HEIGHT}
        />
        <SpreadCard shotString={shotString} />
        <SetupCard shotString={shotString} gun={gun} />
        <SyncStateLabel shotStringId={shotStringId} />
      </ShotList>
      {isExportOpen && (
        <ExportSheet shotString={shotString} gun={gun} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
