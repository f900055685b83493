import type { ReactElement } from 'react';
import type { SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import { describeTune, joinDetails } from '../../../lib/i18n/descriptions';
import { describeKnee, getSweepTitle } from '../../../lib/i18n/sweep-descriptions';
import { SweepSparkline } from '../../charts/sweep-sparkline';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

interface SweepCardProps {
  analysis: SweepAnalysis;
  isRecording: boolean;
  onPress: () => void;
}

export function SweepCard({ analysis, isRecording, onPress }: SweepCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const isCompact = useIsCompact();
  const { sweep, knee, steps } = analysis;
  return (
    <Card onPress={onPress}>
      <Row gap={8} align="flex-start">
        <Column grow gap={2}>
          <Text variant="title">{getSweepTitle(localization, sweep)}</Text>
          <Caption>
            {joinDetails([
              sweep.projectile.name,
              describeTune(localization, sweep),
              t('sweep.stepCount', { count: steps.length }),
              formatters.formatDate(sweep.createdAt),
            ])}
          </Caption>
        </Column>
        {isRecording && <Chip color="primary" label={t('sweepStep.recording')} />}
      </Row>
      <Row gap={12}>
        <Column grow>
          {knee.status === 'found' ? (
            <>
              <Text variant="statistic" color="tertiary">
                {describeKnee(localization, analysis)}
              </Text>
              <Text color="onSurfaceVariant">
                {joinDetails([
                  formatters.formatQuantity('velocity', knee.meanMps),
                  knee.isProvisional && t('sweepResult.provisional'),
                ])}
              </Text>
            </>
          ) : (
            <Text weight="medium">{describeKnee(localization, analysis)}</Text>
          )}
        </Column>
        <SweepSparkline analysis={analysis} width={isCompact ? 72 : 112} height={44} />
      </Row>
    </Card>
  );
}
