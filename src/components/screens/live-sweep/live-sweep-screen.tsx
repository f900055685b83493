import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { isStepComplete } from '../../../lib/analysis/step-completion';
import { describeTune, joinDetails } from '../../../lib/i18n/descriptions';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectRecordingShotString } from '../../../lib/store/log-selectors';
import { selectSweepAnalysis } from '../../../lib/store/sweep-selectors';
import { isSweepStep } from '../../../lib/store/sweep-steps';
import { finishSweep, updateSweepStep } from '../../../lib/store/sweep-thunks';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { FinishSheet } from '../../recording/finish-sheet';
import { FirstShotPrompt } from '../../recording/first-shot-prompt';
import { LastShot } from '../../recording/last-shot';
import { RecordingLayout } from '../../recording/recording-layout';
import { StatisticsCard } from '../../recording/statistics-card';
import { StepsSheet } from '../../sweeps/steps-sheet';
import { Button, ButtonRow } from '../../ui/button';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { useShowSnackbar } from '../../ui/snackbar-provider';
import { Caption } from '../../ui/text';
import { LiveCurveCard } from './live-curve-card';
import { NextStepSheet } from './next-step-sheet';
import { StepProgress } from './step-progress';
import { StepPrompt } from './step-prompt';

const CHART_HEIGHT = 170;
const CHART_HEIGHT_ABOVE_KEYPAD = 140;

export function LiveSweepScreen({
  navigation,
  route,
}: ScreenProps<'LiveSweep'>): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const shotString = useAppSelector(selectRecordingShotString);
  const step = shotString && isSweepStep(shotString) ? shotString : undefined;
  const analysis = useAppSelector(
    (state) => step && selectSweepAnalysis(state, step.sweepStep.sweepId),
  );
  const gun = useAppSelector((state) => step && selectGun(state, step.gunId));
  const [openSheet, setOpenSheet] = useState<'nextStep' | 'steps' | 'finish' | null>(null);
  const isKeypadOpen = route.params?.isKeypadOpen ?? false;

  // A step that reaches the shot limit continues as a plain string.
  const isPlainString = shotString?.sweepStep === null;
  useFocusEffect(
    useCallback(() => {
      if (isPlainString) navigation.replace('LiveString', { isKeypadOpen });
    }, [isPlainString, isKeypadOpen, navigation]),
  );
  if (isPlainString) return null;
  if (!step || !analysis || !gun) return <MissingRecordScreen />;

  const { sweep } = analysis;
  const lastShot = step.shots.at(-1);
  const isComplete = isStepComplete(step, sweep.shotsPerStep);
  const needsEndPressure =
    lastShot && step.startPressureBar !== null && step.endPressureBar === null;
  const hasCurve = analysis.curve.length > 0;
  const closeSheet = (): void => setOpenSheet(null);
  const nextStepAction = {
    label: t('liveSweep.nextStep'),
    onPress: () => setOpenSheet('nextStep'),
  };

  const finishRecording = (): void => {
    if (dispatch(finishSweep(sweep.id)) === 'finished') {
      navigation.popTo('SweepResult', { sweepId: sweep.id });
    } else {
      showSnackbar({ message: t('liveSweep.discarded') });
      navigation.goBack();
    }
  };

  return (
    <>
      <RecordingLayout
        gun={gun}
        shotString={step}
        shotsPerStep={sweep.shotsPerStep}
        subtitle={joinDetails([sweep.projectile.name, describeTune(localization, sweep)])}
        isKeypadOpen={isKeypadOpen}
        onKeypadOpenChange={(isOpen) => navigation.setParams({ isKeypadOpen: isOpen })}
        keypadIdleAction={isComplete ? nextStepAction : undefined}
        mainButton={
          <Button
            {...nextStepAction}
            variant={isComplete ? 'primary' : 'secondary'}
            icon="arrow-right"
            disabled={!lastShot}
          />
        }
        secondaryButtons={
          <ButtonRow>
            <Button
              variant="text"
              icon="format-list-numbered"
              label={t('sweep.steps')}
              onPress={() => setOpenSheet('steps')}
            />
            <Button
              variant="text"
              icon="check"
              label={t('recording.finish')}
              onPress={() => (needsEndPressure ? setOpenSheet('finish') : finishRecording())}
            />
          </ButtonRow>
        }
      >
        <StepProgress analysis={analysis} step={step} />
        {step.endPressureBar !== null && <Caption>{t('liveSweep.airUseWarning')}</Caption>}
        {!isKeypadOpen && lastShot && <LastShot shotString={step} shot={lastShot} />}
        {!isKeypadOpen &&
          !lastShot &&
          (hasCurve ? <StepPrompt sweep={sweep} step={step} /> : <FirstShotPrompt />)}
        {(hasCurve || isKeypadOpen) && <StatisticsCard shotString={step} />}
        {hasCurve && (
          <LiveCurveCard
            analysis={analysis}
            currentSettingValue={step.sweepStep.settingValue}
            energyLimitJoules={gun.energyLimitJoules}
            height={isKeypadOpen ? CHART_HEIGHT_ABOVE_KEYPAD : CHART_HEIGHT}
          />
        )}
      </RecordingLayout>
      {openSheet === 'nextStep' && <NextStepSheet sweep={sweep} step={step} onClose={closeSheet} />}
      {openSheet === 'steps' && <StepsSheet analysis={analysis} onClose={closeSheet} />}
      {openSheet === 'finish' && (
        <FinishSheet
          title={t('liveSweep.finishTitle')}
          actionLabel={t('liveSweep.finishAction')}
          startPressureBar={step.startPressureBar}
          onFinish={(endPressureBar) => {
            dispatch(updateSweepStep(step.id, { endPressureBar }));
            finishRecording();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
