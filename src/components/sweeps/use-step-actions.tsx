import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { describeSetting } from '../../lib/i18n/sweep-descriptions';
import type { Sweep } from '../../lib/model/sweep';
import { deleteShotString } from '../../lib/store/deletion-thunks';
import { useAppDispatch } from '../../lib/store/hooks';
import type { StepShotString } from '../../lib/store/sweep-steps';
import { reopenSweepStep } from '../../lib/store/sweep-thunks';
import { useLocalization } from '../hooks/use-localization';
import { useUndoSnackbar } from '../hooks/use-undo-snackbar';
import { ActionSheet } from '../ui/action-sheet';
import { StepEditorSheet } from './step-editor-sheet';
import { useLeaveSweep } from './use-leave-sweep';
import { useResumeSweep } from './use-resume-sweep';

interface StepActions {
  openStep: (step: StepShotString) => void;
  openStepMenu: (step: StepShotString) => void;
  /** The open menu or editor. Render it anywhere in the screen. */
  stepSheet: ReactElement | null;
}

/** `onLeave` runs before each action whose result would be hidden by a sheet of steps. */
export function useStepActions(sweep: Sweep, onLeave?: () => void): StepActions {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const leaveSweep = useLeaveSweep();
  const resumeSweep = useResumeSweep();
  const showUndoSnackbar = useUndoSnackbar();
  const [menuStep, setMenuStep] = useState<StepShotString | null>(null);
  const [editedStep, setEditedStep] = useState<StepShotString | null>(null);

  function reopenStep({ id }: StepShotString): void {
    onLeave?.();
    resumeSweep(reopenSweepStep(id));
  }

  function openStep(step: StepShotString): void {
    if (step.status === 'recording') return reopenStep(step);
    onLeave?.();
    navigation.navigate('StringResult', { shotStringId: step.id });
  }

  function deleteStep({ id }: StepShotString): void {
    onLeave?.();
    const deletion = dispatch(deleteShotString(id));
    const isSweepDeleted = deletion.recordType === 'sweep';
    if (isSweepDeleted) leaveSweep();
    showUndoSnackbar(t(isSweepDeleted ? 'sweep.deleted' : 'stringResult.stepDeleted'), deletion);
  }

  const editor = editedStep && (
    <StepEditorSheet sweep={sweep} step={editedStep} onClose={() => setEditedStep(null)} />
  );
  const menu = menuStep && (
    <ActionSheet
      title={describeSetting(localization, sweep, menuStep.sweepStep.settingValue)}
      onClose={() => setMenuStep(null)}
      actions={[
        menuStep.status === 'finished' && {
          icon: 'plus',
          label: t('sweepStep.reopen'),
          onPress: () => reopenStep(menuStep),
        },
        {
          icon: 'pencil-outline',
          label: t('sweepStep.edit'),
          onPress: () => setEditedStep(menuStep),
        },
        {
          icon: 'trash-can-outline',
          label: t('stringResult.deleteStep'),
          isDestructive: true,
          onPress: () => deleteStep(menuStep),
        },
      ]}
    />
  );
  return { openStep, openStepMenu: setMenuStep, stepSheet: editor ?? menu };
}
