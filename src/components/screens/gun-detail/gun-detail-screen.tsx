import { type ReactElement, useState } from 'react';
import { joinDetails } from '../../../lib/i18n/descriptions';
import type { Localization } from '../../../lib/i18n/localization';
import type { Gun } from '../../../lib/model/gun';
import { selectRackRow } from '../../../lib/store/gun-selectors';
import { useAppSelector } from '../../../lib/store/hooks';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { ResumeBanner } from '../../recording/resume-banner';
import { Button, ButtonRow } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { PinnedContent } from '../../ui/pinned-content';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column, Row } from '../../ui/stack';
import { ShotStringList } from './shot-string-list';
import { SweepList } from './sweep-list';

export function GunDetailScreen({ navigation, route }: ScreenProps<'GunDetail'>): ReactElement {
  const { gunId } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const row = useAppSelector((state) => selectRackRow(state, gunId));
  const [chosenList, setChosenList] = useState<'strings' | 'sweeps' | null>(null);
  if (!row) return <MissingRecordScreen />;
  const { gun, shotStringCount, sweepCount } = row;
  const hasOnlySweeps = shotStringCount === 0 && sweepCount > 0;
  const visibleList = chosenList ?? (hasOnlySweeps ? 'sweeps' : 'strings');

  /** Also selects the list that will hold the new record, which Back then shows. */
  function openCreationScreen(routeName: 'SweepSetup' | 'StringSetup' | 'Import'): void {
    setChosenList(routeName === 'SweepSetup' ? 'sweeps' : 'strings');
    navigation.navigate(routeName, { gunId });
  }

  return (
    <Screen
      header={
        <Header title={gun.name} subtitle={describeGun(localization, gun)}>
          <IconButton
            icon="pencil-outline"
            label={t('gunEditor.editTitle')}
            onPress={() => navigation.navigate('GunEditor', { gunId })}
          />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="chart-bell-curve-cumulative"
            label={t('gunDetail.newSweep')}
            onPress={() => openCreationScreen('SweepSetup')}
          />
          <Button
            icon="plus"
            label={t('gunDetail.newString')}
            onPress={() => openCreationScreen('StringSetup')}
          />
        </ButtonRow>
      }
    >
      <ResumeBanner />
      <PinnedContent>
        <Row gap={4}>
          <Column grow>
            <SegmentedControl
              label={t('gunDetail.lists')}
              options={[
                { value: 'strings', label: t('gunDetail.strings', { total: shotStringCount }) },
                { value: 'sweeps', label: t('gunDetail.sweeps', { total: sweepCount }) },
              ]}
              value={visibleList}
              onChange={setChosenList}
            />
          </Column>
          <IconButton
            icon="tray-arrow-down"
            label={t('gunDetail.import')}
            onPress={() => openCreationScreen('Import')}
          />
        </Row>
      </PinnedContent>
      {visibleList === 'strings' ? <ShotStringList gun={gun} /> : <SweepList gunId={gunId} />}
    </Screen>
  );
}

/** "5.5 mm (.22) · Regulator 125 bar · Fill 250 bar". */
function describeGun({ t, formatters }: Localization, gun: Gun): string {
  const describePressure = (
    key: 'regulator' | 'fill',
    pressureBar: number | null,
  ): string | null =>
    pressureBar === null
      ? null
      : t(`gunDetail.${key}`, { pressure: formatters.formatQuantity('pressure', pressureBar) });
  return joinDetails([
    formatters.formatCalibre(gun.calibreMm),
    describePressure('regulator', gun.regulatorPressureBar),
    describePressure('fill', gun.fillPressureBar),
  ]);
}
