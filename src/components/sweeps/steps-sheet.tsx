import type { ReactElement } from 'react';
import type { SweepAnalysis } from '../../lib/analysis/sweep-analysis';
import { useLocalization } from '../hooks/use-localization';
import { Sheet } from '../ui/sheet';
import { StepTable } from './step-table';
import { useStepActions } from './use-step-actions';

interface StepsSheetProps {
  analysis: SweepAnalysis;
  onClose: () => void;
}

/** The table of steps. A step's menu or editor replaces it while that is open. */
export function StepsSheet({ analysis, onClose }: StepsSheetProps): ReactElement {
  const { t } = useLocalization();
  const { openStep, openStepMenu, stepSheet } = useStepActions(analysis.sweep, onClose);
  return (
    stepSheet ?? (
      <Sheet layout="rows" title={t('sweep.steps')} onClose={onClose}>
        <StepTable analysis={analysis} onOpenStep={openStep} onOpenMenu={openStepMenu} />
      </Sheet>
    )
  );
}
