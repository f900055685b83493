import type { ReactElement } from 'react';
import { type AirUse, calculateAirUse } from '../../../lib/analysis/air-use';
import { describeProjectile, describeTune, joinDetails } from '../../../lib/i18n/descriptions';
import type { Gun } from '../../../lib/model/gun';
import type { ShotString } from '../../../lib/model/shot-string';
import { formatEfficiency } from '../../../lib/units/format-efficiency';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { ExplanationButton } from '../../ui/explanation-sheet';
import { Statistic } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

/** What was fired and how, with the air use where both fill pressures are known. */
export function SetupCard({ shotString, gun }: { shotString: ShotString; gun: Gun }): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { startPressureBar, endPressureBar } = shotString;
  const airUse = calculateAirUse(shotString, gun.reservoirVolumeCm3);
  const details = joinDetails([
    describeTune(localization, shotString),
    startPressureBar !== null &&
      t('stringResult.startPressure', {
        pressure: formatters.formatQuantity('pressure', startPressureBar),
      }),
    endPressureBar !== null &&
      t('stringResult.endPressure', {
        pressure: formatters.formatQuantity('pressure', endPressureBar),
      }),
  ]);
  return (
    <Card style={{ padding: 14, gap: 12 }}>
      <Column gap={2}>
        <Text weight="semibold">{describeProjectile(localization, shotString.projectile)}</Text>
        {details !== '' && <Caption>{details}</Caption>}
      </Column>
      {airUse && <AirUseFigures {...airUse} />}
    </Card>
  );
}

function AirUseFigures({ pressurePerShotBar, efficiencyJoulesPerBarCm3 }: AirUse): ReactElement {
  const { t, formatters } = useLocalization();
  return (
    <>
      <Divider />
      <Row gap={20} align="flex-start">
        <Statistic
          label={t('airUse.pressurePerShot')}
          value={formatters.formatValue('pressurePerShot', pressurePerShotBar)}
          unit={formatters.quantities.pressurePerShot.symbol}
        />
        <Column grow>
          {efficiencyJoulesPerBarCm3 === null ? (
            <Caption>{t('airUse.needsVolume')}</Caption>
          ) : (
            <Statistic
              label={t('airUse.efficiency')}
              {...formatEfficiency(formatters, efficiencyJoulesPerBarCm3)}
            />
          )}
        </Column>
        <ExplanationButton topics={['airUse']} />
      </Row>
    </>
  );
}
