import type { ReactElement } from 'react';
import type { SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import { useLocalization } from '../../hooks/use-localization';
import { StepTable } from '../../sweeps/step-table';
import { useStepActions } from '../../sweeps/use-step-actions';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

/** Without a knee there is no cost table, so the steps take its position. */
export function StepsCard({ analysis }: { analysis: SweepAnalysis }): ReactElement {
  const { t } = useLocalization();
  const { openStep, openStepMenu, stepSheet } = useStepActions(analysis.sweep);
  return (
    <Section title={t('sweep.steps')}>
      <Card isList>
        <StepTable analysis={analysis} onOpenStep={openStep} onOpenMenu={openStepMenu} />
      </Card>
      {stepSheet}
    </Section>
  );
}
