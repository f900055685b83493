import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getShotStringStatistics } from '../../lib/analysis/shot-string-analysis';
import type { AnalysedStep, SweepAnalysis } from '../../lib/analysis/sweep-analysis';
import { joinDetails } from '../../lib/i18n/descriptions';
import { describeGain, describeSetting } from '../../lib/i18n/sweep-descriptions';
import { isSweepStep, type StepShotString } from '../../lib/store/sweep-steps';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Chip } from '../ui/chip';
import { Divider } from '../ui/divider';
import { Figure } from '../ui/figure';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/stack';
import { Caption, Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface StepTableProps {
  analysis: SweepAnalysis;
  onOpenStep: (step: StepShotString) => void;
  onOpenMenu: (step: StepShotString) => void;
}

/** One row for each step's string, in setting order. */
export function StepTable(props: StepTableProps): ReactElement {
  const rows = props.analysis.steps.flatMap((step) =>
    [step.shotString, ...step.duplicateShotStrings]
      .filter(isSweepStep)
      .map((shotString) => ({ step, shotString })),
  );
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.shotString.id}>
          {index > 0 && <Divider />}
          <StepRow {...props} {...row} />
        </Fragment>
      ))}
    </View>
  );
}

function StepRow({
  analysis: { sweep, knee },
  step,
  shotString,
  onOpenStep,
  onOpenMenu,
}: StepTableProps & { step: AnalysedStep; shotString: StepShotString }): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { shotCount, meanMps, standardDeviationMps } = getShotStringStatistics(shotString);
  const { stepNumber, gainMpsPerUnit, estimatedShotsPerFill } = step;
  const setting = describeSetting(localization, sweep, step.settingValue);
  const isKnee = knee.status === 'found' && knee.stepNumber === stepNumber;
  const badgeColor = isKnee ? 'tertiary' : 'onSurfaceVariant';
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onOpenStep(shotString)} style={styles.target}>
        <View style={[styles.badge, { backgroundColor: createTint(colors[badgeColor]) }]}>
          <Caption weight="semibold" color={badgeColor} maxFontSizeMultiplier={1.3}>
            {stepNumber ?? '—'}
          </Caption>
        </View>
        <Column grow gap={2}>
          <Row gap={8} justify="space-between" align="baseline">
            <Text variant="title" weight="medium" style={styles.title}>
              {joinDetails([setting, shotString.label])}
            </Text>
            {meanMps !== null && (
              <Figure
                variant="title"
                value={formatters.formatValue('velocity', meanMps)}
                unit={formatters.quantities.velocity.symbol}
              />
            )}
          </Row>
          <Caption>
            {joinDetails([
              t('shots.count', { count: shotCount }),
              standardDeviationMps !== null &&
                `${t('statistics.standardDeviation')} ${formatters.formatValue('standardDeviation', standardDeviationMps)}`,
              gainMpsPerUnit !== null && describeGain(localization, sweep, gainMpsPerUnit),
              estimatedShotsPerFill !== null &&
                t('sweepCost.shotsPerFill', {
                  shotCount: formatters.formatNumber(estimatedShotsPerFill),
                }),
            ])}
          </Caption>
          <Row wrap gap={8}>
            {isKnee && <Chip color="tertiary" label={t('sweepChart.knee')} />}
            {shotString.status === 'recording' && (
              <Chip color="primary" label={t('sweepStep.recording')} />
            )}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={t('sweepStep.actions', { setting })}
        onPress={() => onOpenMenu(shotString)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 10,
  },
  badge: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
