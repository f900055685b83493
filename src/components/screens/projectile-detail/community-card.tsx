import { type ReactElement, useEffect, useState } from 'react';
import type { CommunityFigure } from '../../../lib/api/api-client';
import { selectIsSignedIn } from '../../../lib/store/account-slice';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectSyncActivity } from '../../../lib/store/sync-slice';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { Card } from '../../ui/card';
import { Statistic } from '../../ui/figure';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

/** Returns null while signed out, offline or loading, and after an error. */
function useCommunityFigure(projectileId: string): CommunityFigure | null {
  const { cloudService } = useServices();
  const [loaded, setLoaded] = useState<{ projectileId: string; figure: CommunityFigure | null }>();
  const canLoad = useAppSelector(
    (state) => selectIsSignedIn(state) && selectSyncActivity(state).isConnected,
  );
  useEffect(() => {
    if (!canLoad) return;
    let isCurrent = true;
    void cloudService?.getCommunityFigure(projectileId).then((figure) => {
      if (isCurrent) setLoaded({ projectileId, figure });
    });
    return () => {
      isCurrent = false;
    };
  }, [canLoad, cloudService, projectileId]);
  return canLoad && loaded?.projectileId === projectileId ? loaded.figure : null;
}

export function CommunityCard({ projectileId }: { projectileId: string }): ReactElement | null {
  const { t, formatters } = useLocalization();
  const figure = useCommunityFigure(projectileId);
  if (!figure) return null;
  const { meanStandardDeviationMps, stringCount, contributorCount } = figure;
  return (
    <Card>
      <Row gap={8}>
        <Icon name="account-group-outline" size={20} color="primary" />
        <Text role="heading" variant="title">
          {t('community.title')}
        </Text>
      </Row>
      {meanStandardDeviationMps === null ? (
        <Text color="onSurfaceVariant">{t('community.empty')}</Text>
      ) : (
        <>
          <Row wrap gap={12} justify="space-between">
            <Statistic
              label={t('community.meanStandardDeviation')}
              value={formatters.formatValue('standardDeviation', meanStandardDeviationMps)}
              unit={formatters.quantities.standardDeviation.symbol}
            />
            <Statistic
              label={t('community.strings')}
              value={formatters.formatNumber(stringCount)}
            />
            <Statistic
              label={t('community.contributors')}
              value={formatters.formatNumber(contributorCount)}
            />
          </Row>
          <Caption>{t('community.explanation')}</Caption>
        </>
      )}
    </Card>
  );
}
