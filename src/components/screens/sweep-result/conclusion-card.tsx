import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import {
  describeConclusion,
  describeKnee,
  describeSetting,
} from '../../../lib/i18n/sweep-descriptions';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { ExplanationButton } from '../../ui/explanation-sheet';
import { Figure } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

/** The knee, or the reason why there is none, above one sentence of conclusion. */
export function ConclusionCard({ analysis }: { analysis: SweepAnalysis }): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { sweep, knee } = analysis;
  return (
    <Card style={styles.card}>
      <Row gap={8} align={knee.status === 'found' ? 'center' : 'flex-start'}>
        <Column grow>
          {knee.status === 'found' ? (
            <Caption>{t('sweepResult.kneeStep', { stepNumber: knee.stepNumber })}</Caption>
          ) : (
            <Text role="heading" variant="statistic">
              {describeKnee(localization, analysis)}
            </Text>
          )}
        </Column>
        <ExplanationButton topics={['knee']} />
      </Row>
      {knee.status === 'found' && (
        <Row wrap justify="space-between" align="baseline" style={styles.figures}>
          <Text role="heading" variant="headline" color="tertiary" style={styles.setting}>
            {describeSetting(localization, sweep, knee.settingValue)}
          </Text>
          <Figure
            value={formatters.formatValue('velocity', knee.meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
        </Row>
      )}
      <Text color="onSurfaceVariant">{describeConclusion(localization, analysis)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 4 },
  figures: { columnGap: 12, marginTop: -4 },
  setting: { flexShrink: 1 },
});
