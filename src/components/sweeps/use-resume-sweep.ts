import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useAppDispatch } from '../../lib/store/hooks';
import type { ReopenOutcome } from '../../lib/store/sweep-thunks';
import type { AppThunk } from '../../lib/store/types';
import { useLocalization } from '../hooks/use-localization';
import { useShowSnackbar } from '../ui/snackbar-provider';

/** Returns a function that reopens a step and shows Live sweep, unless something else records. */
export function useResumeSweep(): (reopenStep: AppThunk<ReopenOutcome>) => void {
  const navigation = useNavigation();
  const route = useRoute();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  return (reopenStep) => {
    if (dispatch(reopenStep) === 'otherRecording') {
      showSnackbar({ message: t('sweep.otherRecording') });
    } else if (route.name !== 'LiveSweep') {
      navigation.dispatch(StackActions.popTo('LiveSweep'));
    }
  };
}
