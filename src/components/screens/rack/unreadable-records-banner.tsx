import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectUnreadableRecordCount } from '../../../lib/store/storage-slice';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';
import { PinnedContent } from '../../ui/pinned-content';

export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useLocalization();
  const count = useAppSelector(selectUnreadableRecordCount);
  const [isDismissed, setIsDismissed] = useState(false);
  if (count === 0 || isDismissed) return null;
  return (
    <PinnedContent>
      <Banner
        color="tertiary"
        icon="alert-outline"
        title={t('storage.unreadableTitle', { count })}
        message={t('storage.unreadableMessage')}
        onDismiss={() => setIsDismissed(true)}
      />
    </PinnedContent>
  );
}
