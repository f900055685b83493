import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import type { Gun } from '../../lib/model/gun';
import type { ShotString } from '../../lib/model/shot-string';
import { useLocalization } from '../hooks/use-localization';
import { useServices } from '../hooks/use-services';
import { ShotList } from '../shots/shot-list';
import { ShotWarnings } from '../shots/shot-warnings';
import type { Action } from '../ui/banner';
import { Button, ButtonRow } from '../ui/button';
import { Deferred } from '../ui/deferred';
import { Screen } from '../ui/screen';
import { ConnectionBanner } from './connection-banner';
import { ManualEntryPanel } from './manual-entry-panel';
import { NoticeBanners } from './notice-banners';
import { RecordingHeader } from './recording-header';
import { useRecordingFeedback } from './use-recording-feedback';
import { useResumeChronograph } from './use-resume-chronograph';

interface RecordingLayoutProps {
  gun: Gun;
  /** The string or sweep step that receives the shots. */
  shotString: ShotString;
  /** Null outside a sweep. */
  shotsPerStep: number | null;
  subtitle: string;
  isKeypadOpen: boolean;
  onKeypadOpenChange: (isOpen: boolean) => void;
  mainButton: ReactElement;
  /** A row above the main buttons. */
  secondaryButtons?: ReactElement;
  /** See `ManualEntryPanel`. */
  keypadIdleAction?: Action;
  /** The figures and the chart, between the banners and the shot list. */
  children: ReactNode;
}

/** What Live string and a live sweep share: the connection, feedback, shot list and keypad. */
export function RecordingLayout({
  gun,
  shotString,
  shotsPerStep,
  subtitle,
  isKeypadOpen,
  onKeypadOpenChange,
  mainButton,
  secondaryButtons,
  keypadIdleAction,
  children,
}: RecordingLayoutProps): ReactElement {
  const { t } = useLocalization();
  const { dependencies } = useServices();
  useRecordingFeedback(shotString, gun, shotsPerStep);
  useFocusEffect(useCallback(() => dependencies.screenLock.keepAwake(), [dependencies]));
  useResumeChronograph();

  return (
    <Screen
      header={<RecordingHeader title={gun.name} subtitle={subtitle} />}
      footer={
        <Deferred>
          {secondaryButtons}
          <ButtonRow>
            <Button
              variant="secondary"
              icon="dialpad"
              label={t('recording.typeShot')}
              onPress={() => onKeypadOpenChange(true)}
            />
            {mainButton}
          </ButtonRow>
        </Deferred>
      }
      bottomPanel={
        isKeypadOpen && (
          <ManualEntryPanel
            lastShot={shotString.shots.at(-1)}
            idleAction={keypadIdleAction}
            onClose={() => onKeypadOpenChange(false)}
          />
        )
      }
    >
      <ShotList shotString={shotString} order="newestFirst">
        <ConnectionBanner />
        <NoticeBanners />
        <ShotWarnings shotString={shotString} energyLimitJoules={gun.energyLimitJoules} />
        {children}
      </ShotList>
    </Screen>
  );
}
