import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { noticeDismissed, selectRecordingNotices } from '../../lib/store/recording-slice';
import { useLocalization } from '../hooks/use-localization';
import { useShowSnackbar } from '../ui/snackbar-provider';

/** Reports, on any screen, a reading that arrived while nothing was recording. */
export function UnrecordedReadingNotice(): null {
  const { t, formatters } = useLocalization();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { unrecordedVelocityMps } = useAppSelector(selectRecordingNotices);
  useEffect(() => {
    if (unrecordedVelocityMps === null) return;
    const velocity = formatters.formatQuantity('velocity', unrecordedVelocityMps);
    showSnackbar({ message: t('recording.notRecorded', { velocity }) });
    dispatch(noticeDismissed('unrecordedVelocityMps'));
  }, [unrecordedVelocityMps, dispatch, formatters, showSnackbar, t]);
  return null;
}
