import type { ReactElement } from 'react';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { UNIT_SYMBOLS } from '../../../lib/units/conversion';
import { UnitPresetControl } from '../../forms/unit-preset-control';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Logo } from '../../ui/logo';
import { ScrollContent } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Caption } from '../../ui/text';

export function EmptyRack({ onAddGun }: { onAddGun: () => void }): ReactElement {
  const { t, formatters } = useLocalization();
  const symbols = joinDetails(Object.values(formatters.units).map((unit) => UNIT_SYMBOLS[unit]));
  return (
    <ScrollContent>
      <EmptyState
        illustration={<Logo size={104} />}
        title={t('rack.emptyTitle')}
        message={t('rack.emptyMessage')}
      >
        <Button icon="plus" label={t('rack.addFirstGun')} onPress={onAddGun} />
        <Column gap={8} style={{ marginTop: 16 }}>
          <UnitPresetControl />
          <Caption align="center">{symbols}</Caption>
        </Column>
      </EmptyState>
    </ScrollContent>
  );
}
