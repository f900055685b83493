import { memo, type ReactElement } from 'react';
import { MAX_SHOTS_PER_STRING } from '../../lib/model/limits';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { noticeDismissed, selectRecordingNotices } from '../../lib/store/recording-slice';
import { useLocalization } from '../hooks/use-localization';
import { Banner } from '../ui/banner';

/** Reports missed shots, and a full string that continued in a new one. */
export const NoticeBanners = memo(function NoticeBanners(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { missedShotCount, continuation } = useAppSelector(selectRecordingNotices);
  return (
    <>
      {missedShotCount > 0 && (
        <Banner
          color="tertiary"
          icon="alert-outline"
          title={t('recording.missedTitle', { count: missedShotCount })}
          message={t('recording.missedMessage')}
          onDismiss={() => dispatch(noticeDismissed('missedShotCount'))}
        />
      )}
      {continuation && (
        <Banner
          color="primary"
          icon="content-save-check-outline"
          title={t('recording.continuedTitle')}
          message={t('recording.continuedMessage', { maxShotCount: MAX_SHOTS_PER_STRING })}
          onDismiss={() => dispatch(noticeDismissed('continuation'))}
        />
      )}
    </>
  );
});
