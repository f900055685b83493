import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeProjectile, describeTune, joinDetails } from '../../../lib/i18n/descriptions';
import { formatSetting, getSweepTitle } from '../../../lib/i18n/sweep-descriptions';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectSweepSteps } from '../../../lib/store/log-selectors';
import { selectSweepAnalysis } from '../../../lib/store/sweep-selectors';
import { getStepFields } from '../../../lib/store/sweep-steps';
import { continueSweep } from '../../../lib/store/sweep-thunks';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { ResumeBanner } from '../../recording/resume-banner';
import { EnergyLimitBanner } from '../../shots/shot-warnings';
import { StepsSheet } from '../../sweeps/steps-sheet';
import { useResumeSweep } from '../../sweeps/use-resume-sweep';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Caption } from '../../ui/text';
import { ConclusionCard } from './conclusion-card';
import { CostCard } from './cost-card';
import { CurveCard } from './curve-card';
import { StepsCard } from './steps-card';
import { SweepMenu } from './sweep-menu';

export function SweepResultScreen({ navigation, route }: ScreenProps<'SweepResult'>): ReactElement {
  const { sweepId } = route.params;
  const localization = useLocalization();
  const { t, formatters } = localization;
  const resumeSweep = useResumeSweep();
  const analysis = useAppSelector((state) => selectSweepAnalysis(state, sweepId));
  const steps = useAppSelector((state) => selectSweepSteps(state, sweepId));
  const gun = useAppSelector((state) => analysis && selectGun(state, analysis.sweep.gunId));
  const [isStepsSheetOpen, setIsStepsSheetOpen] = useState(false);
  if (!analysis || !gun) return <MissingRecordScreen />;

  const { sweep, knee } = analysis;
  const continueAction = {
    label: t('sweepResult.continue'),
    onPress: () => resumeSweep(continueSweep(sweepId)),
  };

  const setUpString = (settingValue: number): void => {
    const { sweepStep, ...prefill } = getStepFields(sweep, settingValue);
    navigation.navigate('StringSetup', { gunId: gun.id, prefill });
  };

  return (
    <Screen
      header={
        <Header
          title={getSweepTitle(localization, sweep)}
          subtitle={joinDetails([
            gun.name,
            describeTune(localization, sweep),
            t('sweep.stepCount', { count: analysis.steps.length }),
          ])}
        >
          <SweepMenu analysis={analysis} gun={gun} continueAction={continueAction} />
        </Header>
      }
      footer={
        knee.status === 'found' ? (
          <Row gap={10}>
            <Button
              variant="secondary"
              icon="format-list-numbered"
              label={t('sweep.steps')}
              onPress={() => setIsStepsSheetOpen(true)}
              style={styles.stepsButton}
            />
            <Button
              icon="plus"
              label={t('sweepResult.newString', {
                setting: formatSetting(localization, sweep, knee.settingValue),
              })}
              onPress={() => setUpString(knee.settingValue)}
              style={styles.newStringButton}
            />
          </Row>
        ) : (
          <Button icon="play-outline" {...continueAction} />
        )
      }
    >
      <ResumeBanner />
      <ScrollContent>
        <EnergyLimitBanner
          shots={steps.flatMap(({ shots }) => shots)}
          projectile={sweep.projectile}
          energyLimitJoules={gun.energyLimitJoules}
        />
        <ConclusionCard analysis={analysis} />
        {knee.status === 'found' && knee.isProvisional && (
          <Banner
            color="tertiary"
            icon="help-circle-outline"
            title={t('sweepResult.provisionalTitle')}
            message={knee.provisionalReasons
              .map((reason) => t(`sweepResult.provisionalReason.${reason}`))
              .join('\n')}
            action={continueAction}
          />
        )}
        {analysis.curve.length > 0 && (
          <CurveCard analysis={analysis} energyLimitJoules={gun.energyLimitJoules} />
        )}
        {analysis.costRows.length > 0 && <CostCard analysis={analysis} />}
        {knee.status !== 'found' && <StepsCard analysis={analysis} />}
        <Caption align="center">
          {joinDetails([
            describeProjectile(localization, sweep.projectile),
            formatters.formatDate(sweep.createdAt),
          ])}
        </Caption>
      </ScrollContent>
      {isStepsSheetOpen && (
        <StepsSheet analysis={analysis} onClose={() => setIsStepsSheetOpen(false)} />
      )}
    </Screen>
  );
}

// The main button is wider, because its label includes a setting with its unit.
const styles = StyleSheet.create({ stepsButton: { flex: 1 }, newStringButton: { flex: 2 } });
