import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import { createSweepCsv } from '../../../lib/export/sweep-csv';
import { getSweepTitle } from '../../../lib/i18n/sweep-descriptions';
import type { Gun } from '../../../lib/model/gun';
import { deleteSweep } from '../../../lib/store/deletion-thunks';
import { useAppDispatch } from '../../../lib/store/hooks';
import { updateSweep } from '../../../lib/store/sweep-thunks';
import { RecordMenu } from '../../forms/record-menu';
import { useLocalization } from '../../hooks/use-localization';
import { useShareFile } from '../../hooks/use-share-file';
import { useUndoSnackbar } from '../../hooks/use-undo-snackbar';
import { useLeaveSweep } from '../../sweeps/use-leave-sweep';
import type { Action } from '../../ui/banner';

interface SweepMenuProps {
  analysis: SweepAnalysis;
  gun: Gun;
  continueAction: Action;
}

export function SweepMenu({ analysis, gun, continueAction }: SweepMenuProps): ReactElement {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const dispatch = useAppDispatch();
  const leaveSweep = useLeaveSweep();
  const shareFile = useShareFile();
  const showUndoSnackbar = useUndoSnackbar();
  const { sweep } = analysis;

  function deleteWithUndo(): void {
    leaveSweep();
    showUndoSnackbar(t('sweep.deleted'), dispatch(deleteSweep(sweep.id)));
  }

  return (
    <RecordMenu
      label={sweep.label}
      defaultTitle={getSweepTitle(localization, { ...sweep, label: null })}
      onRename={(label) => dispatch(updateSweep(sweep.id, { label }))}
      actionsBeforeRename={[
        { icon: 'play-outline', ...continueAction },
        {
          icon: 'export-variant',
          label: t('sweepResult.exportCsv'),
          onPress: () => void shareFile(createSweepCsv(analysis, gun, formatters.units)),
        },
      ]}
      actionsAfterRename={[
        {
          icon: 'pencil-outline',
          label: t('sweepSetup.editTitle'),
          onPress: () => navigation.navigate('SweepEditor', { sweepId: sweep.id }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
}
