import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getShotStringStatistics } from '../../../lib/analysis/shot-string-analysis';
import { isStepComplete } from '../../../lib/analysis/step-completion';
import { getStepNumber, type SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { describeSetting } from '../../../lib/i18n/sweep-descriptions';
import type { StepShotString } from '../../../lib/store/sweep-steps';
import { useAppTheme } from '../../hooks/use-app-theme';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

interface StepProgressProps {
  analysis: SweepAnalysis;
  step: StepShotString;
}

/** The current step's setting, and one segment for each included shot that it needs. */
export function StepProgress({ analysis, step }: StepProgressProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { t } = localization;
  const { sweep } = analysis;
  const { shotsPerStep } = sweep;
  const { settingValue } = step.sweepStep;
  const { shotCount } = getShotStringStatistics(step);
  const isComplete = isStepComplete(step, shotsPerStep);
  return (
    <Card style={styles.card}>
      <Row accessible role="group" gap={12} align="flex-end">
        <Column grow>
          <Caption>
            {joinDetails([
              t('sweep.stepNumber', { stepNumber: getStepNumber(analysis, settingValue) }),
              step.label,
            ])}
          </Caption>
          <Text variant="statistic">{describeSetting(localization, sweep, settingValue)}</Text>
        </Column>
        <Column align="flex-end">
          {isComplete && (
            <Caption color="primary" weight="semibold">
              {t('speech.stepComplete')}
            </Caption>
          )}
          <Text variant="statistic" color={isComplete ? 'primary' : 'onSurface'}>
            {t('liveSweep.progress', { shotCount, shotsPerStep })}
          </Text>
        </Column>
      </Row>
      <Row gap={4}>
        {Array.from({ length: shotsPerStep }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < shotCount ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
