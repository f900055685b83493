import type { ReactElement } from 'react';
import { selectAccount } from '../../lib/store/account-slice';
import { useAppSelector } from '../../lib/store/hooks';
import { selectSyncState } from '../../lib/sync/sync-selectors';
import type { SyncState } from '../../lib/sync/upload-states';
import type { ColorToken } from '../../lib/theme/palette';
import { useLocalization } from '../hooks/use-localization';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/stack';
import { Caption } from '../ui/text';

const APPEARANCES: Record<SyncState, { icon: IconName; color: ColorToken }> = {
  local: { icon: 'cellphone', color: 'onSurfaceVariant' },
  pending: { icon: 'cloud-upload-outline', color: 'tertiary' },
  synced: { icon: 'cloud-check-outline', color: 'onSurfaceVariant' },
  failed: { icon: 'cloud-alert-outline', color: 'error' },
};

/** Renders nothing for a user who has never signed in. */
export function SyncStateLabel({ shotStringId }: { shotStringId: string }): ReactElement | null {
  const { t } = useLocalization();
  const syncState = useAppSelector((state) =>
    selectAccount(state).status === 'neverSignedIn' ? null : selectSyncState(state, shotStringId),
  );
  if (!syncState) return null;
  const { icon, color } = APPEARANCES[syncState];
  return (
    <Row gap={6}>
      <Icon name={icon} size={16} color={color} />
      <Caption color={color} style={{ flexShrink: 1 }}>
        {t(`syncState.${syncState}`)}
      </Caption>
    </Row>
  );
}
