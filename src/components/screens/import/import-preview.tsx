import type { ReactElement } from 'react';
import { getShotStringStatistics } from '../../../lib/analysis/shot-string-analysis';
import type { VelocityUnit } from '../../../lib/import/parsed-shot-string';
import { isPlausibleVelocity, PLAUSIBLE_VELOCITY_RANGE_MPS } from '../../../lib/model/limits';
import type { ShotString } from '../../../lib/model/shot-string';
import { UNIT_SYMBOLS } from '../../../lib/units/conversion';
import { ShotChart } from '../../charts/shot-chart';
import { useLocalization } from '../../hooks/use-localization';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Statistic } from '../../ui/figure';
import { Row } from '../../ui/stack';

const CHART_HEIGHT = 170;

interface ImportPreviewProps {
  shotString: ShotString;
  /** The unit of the file or text. The figures are in the user's unit. */
  sourceUnit: VelocityUnit;
}

export function ImportPreview({ shotString, sourceUnit }: ImportPreviewProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { shots } = shotString;
  const { shotCount, meanMps } = getShotStringStatistics(shotString);
  const implausibleCount = shots.filter((shot) => !isPlausibleVelocity(shot.velocityMps)).length;
  return (
    <>
      <Card>
        <Row wrap justify="space-between" gap={8}>
          <Statistic label={t('statistics.shots')} value={formatters.formatNumber(shots.length)} />
          <Statistic
            label={t('import.excludedShots')}
            value={formatters.formatNumber(shots.length - shotCount)}
          />
          <Statistic label={t('import.sourceUnit')} value={UNIT_SYMBOLS[sourceUnit]} />
          <Statistic
            label={t('statistics.average')}
            value={formatters.formatValue('velocity', meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
        </Row>
        <ShotChart shotString={shotString} height={CHART_HEIGHT} energyLimitJoules={null} />
      </Card>
      {implausibleCount > 0 && (
        <Banner
          color="tertiary"
          icon="alert-outline"
          title={t('import.outOfRangeTitle', {
            count: implausibleCount,
            min: formatters.formatValue('velocity', PLAUSIBLE_VELOCITY_RANGE_MPS.min),
            max: formatters.formatQuantity('velocity', PLAUSIBLE_VELOCITY_RANGE_MPS.max),
          })}
          message={t(shotCount === 0 ? 'import.checkUnitMessage' : 'import.outOfRangeMessage')}
        />
      )}
    </>
  );
}
