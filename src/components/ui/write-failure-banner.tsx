import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { selectHasWriteFailed } from '../../lib/store/storage-slice';
import { flushWrites } from '../../lib/store/storage-thunks';
import { useLocalization } from '../hooks/use-localization';
import { Banner } from './banner';
import { PinnedContent } from './pinned-content';

export function WriteFailureBanner(): ReactElement | null {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <PinnedContent>
      <Banner
        color="error"
        icon="content-save-alert-outline"
        title={t('storage.writeFailedTitle')}
        message={t('storage.writeFailedMessage')}
        action={{ label: t('common.retry'), onPress: () => void dispatch(flushWrites()) }}
      />
    </PinnedContent>
  );
}
