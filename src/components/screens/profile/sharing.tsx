import type { ReactElement } from 'react';
import { selectAccount } from '../../../lib/store/account-slice';
import { setSharingEnabled } from '../../../lib/store/backup-thunks';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectBackupSummary } from '../../../lib/sync/sync-selectors';
import { useAppTheme } from '../../hooks/use-app-theme';
import { useLocalization } from '../../hooks/use-localization';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Row } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { Caption, Text } from '../../ui/text';

/** Renders only until the user has chosen. */
export function SharingQuestion(): ReactElement | null {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const { isSharingEnabled } = useAppSelector(selectAccount);
  if (isSharingEnabled !== null) return null;
  return (
    <Card style={{ borderColor: colors.primary, gap: 12 }}>
      <Row gap={12}>
        <Icon name="account-group-outline" color="primary" />
        <Text role="heading" variant="title" style={{ flex: 1 }}>
          {t('communitySharing.question')}
        </Text>
      </Row>
      <Text color="onSurfaceVariant">{t('communitySharing.explanation')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('communitySharing.decline')}
          onPress={() => dispatch(setSharingEnabled(false))}
        />
        <Button
          label={t('communitySharing.accept')}
          onPress={() => dispatch(setSharingEnabled(true))}
        />
      </ButtonRow>
    </Card>
  );
}

/** Renders only after the user has chosen. */
export function SharingSection(): ReactElement | null {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { isSharingEnabled } = useAppSelector(selectAccount);
  const { contributedCount } = useAppSelector(selectBackupSummary);
  if (isSharingEnabled === null) return null;
  return (
    <Section title={t('community.title')}>
      <Card isList>
        <SwitchRow
          icon="account-group-outline"
          title={t('communitySharing.toggle')}
          description={t(
            isSharingEnabled ? 'communitySharing.enabledHint' : 'communitySharing.disabledHint',
          )}
          value={isSharingEnabled}
          onChange={(isEnabled) => dispatch(setSharingEnabled(isEnabled))}
        />
      </Card>
      {contributedCount > 0 && (
        <Caption>{t('communitySharing.sharedCount', { count: contributedCount })}</Caption>
      )}
    </Section>
  );
}
