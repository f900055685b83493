import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ShotString } from '../../lib/model/shot-string';
import { useAppSelector } from '../../lib/store/hooks';
import { selectGun } from '../../lib/store/log-selectors';
import { useLocalization } from '../hooks/use-localization';
import { getRecordingRoute } from '../navigation/get-recording-route';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Screen, ScrollContent } from '../ui/screen';

interface RecordingInProgressProps {
  title: string;
  shotString: ShotString;
}

/** Replaces a set-up form, because only one string or sweep records at a time. */
export function RecordingInProgress({ title, shotString }: RecordingInProgressProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const gun = useAppSelector((state) => selectGun(state, shotString.gunId));
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={t('resume.action')}
          onPress={() => navigation.dispatch(StackActions.popTo(getRecordingRoute(shotString)))}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          illustration="record-circle-outline"
          title={t(shotString.sweepStep ? 'resume.sweep' : 'resume.string')}
          message={t('stringSetup.busyMessage', { name: gun?.name })}
        />
      </ScrollContent>
    </Screen>
  );
}
