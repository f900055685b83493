import { type ReactElement, useState } from 'react';
import { describeTune, joinDetails } from '../../../lib/i18n/descriptions';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectRecordingShotString } from '../../../lib/store/log-selectors';
import { finishShotString } from '../../../lib/store/shot-string-thunks';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { DoubleTapGuard } from '../../recording/double-tap-guard';
import { FinishSheet } from '../../recording/finish-sheet';
import { FirstShotPrompt } from '../../recording/first-shot-prompt';
import { LastShot } from '../../recording/last-shot';
import { RecordingLayout } from '../../recording/recording-layout';
import { StatisticsCard } from '../../recording/statistics-card';
import { PlateauCard } from '../../shots/plateau-card';
import { Button } from '../../ui/button';
import { useShowSnackbar } from '../../ui/snackbar-provider';

const CHART_HEIGHT = 200;
const CHART_HEIGHT_ABOVE_KEYPAD = 150;

export function LiveStringScreen({
  navigation,
  route,
}: ScreenProps<'LiveString'>): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const shotString = useAppSelector(selectRecordingShotString);
  const gun = useAppSelector((state) => shotString && selectGun(state, shotString.gunId));
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  // The string stops recording just before this screen is replaced.
  if (!shotString || !gun) return null;

  const isKeypadOpen = route.params?.isKeypadOpen ?? false;
  const lastShot = shotString.shots.at(-1);
  const finishButtonProps = { icon: 'check', label: t('recording.finish') } as const;

  const finishString = (endPressureBar: number | null): void => {
    if (dispatch(finishShotString(shotString.id, endPressureBar)) === 'finished') {
      navigation.replace('StringResult', { shotStringId: shotString.id });
    } else {
      showSnackbar({ message: t('finishString.discarded') });
      navigation.goBack();
    }
  };

  return (
    <>
      <RecordingLayout
        gun={gun}
        shotString={shotString}
        shotsPerStep={null}
        subtitle={joinDetails([shotString.projectile.name, describeTune(localization, shotString)])}
        isKeypadOpen={isKeypadOpen}
        onKeypadOpenChange={(isOpen) => navigation.setParams({ isKeypadOpen: isOpen })}
        mainButton={
          lastShot ? (
            <Button {...finishButtonProps} onPress={() => setIsFinishSheetOpen(true)} />
          ) : (
            <DoubleTapGuard>
              <Button
                {...finishButtonProps}
                variant="secondary"
                onPress={() => finishString(null)}
              />
            </DoubleTapGuard>
          )
        }
      >
        {lastShot && !isKeypadOpen && <LastShot shotString={shotString} shot={lastShot} />}
        <StatisticsCard shotString={shotString} />
        {!lastShot && !isKeypadOpen && <FirstShotPrompt />}
        {lastShot && (
          <PlateauCard
            shotString={shotString}
            energyLimitJoules={gun.energyLimitJoules}
            chartHeight={isKeypadOpen ? CHART_HEIGHT_ABOVE_KEYPAD : CHART_HEIGHT}
          />
        )}
      </RecordingLayout>
      {isFinishSheetOpen && (
        <FinishSheet
          title={t('finishString.title')}
          actionLabel={t('finishString.action')}
          startPressureBar={shotString.startPressureBar}
          onFinish={finishString}
          onClose={() => setIsFinishSheetOpen(false)}
        />
      )}
    </>
  );
}
