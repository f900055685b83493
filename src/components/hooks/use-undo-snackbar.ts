import { type Deletion, undoDeletion } from '../../lib/store/deletion-thunks';
import { useAppDispatch } from '../../lib/store/hooks';
import { useShowSnackbar } from '../ui/snackbar-provider';
import { useLocalization } from './use-localization';

/** Returns a function that reports a deletion and offers Undo. */
export function useUndoSnackbar(): (message: string, deletion: Deletion) => void {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  return (message, deletion) =>
    showSnackbar({
      message,
      action: { label: t('common.undo'), onPress: () => dispatch(undoDeletion(deletion)) },
    });
}
