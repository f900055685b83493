import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createRequiredQuantitySchema } from '../../lib/forms/field-schemas';
import { describeShot } from '../../lib/i18n/shot-descriptions';
import { PLAUSIBLE_VELOCITY_RANGE_MPS } from '../../lib/model/limits';
import type { Shot } from '../../lib/model/shot-string';
import { useAppDispatch } from '../../lib/store/hooks';
import { correctManualShot, toggleShotExclusion } from '../../lib/store/shot-thunks';
import { QuantityField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

interface ShotSheetProps {
  shotStringId: string;
  shot: Shot;
  onClose: () => void;
}

/** The actions on one shot. A typed shot can be corrected; a measured one can only be excluded. */
export function ShotSheet(props: ShotSheetProps): ReactElement {
  const { shotStringId, shot, onClose } = props;
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (isCorrecting) return <CorrectionSheet {...props} />;
  return (
    <Sheet layout="rows" title={describeShot(localization, shot)} onClose={onClose}>
      <ListRow
        icon={shot.excluded ? 'check-circle-outline' : 'circle-off-outline'}
        title={t(shot.excluded ? 'shots.include' : 'shots.exclude')}
        description={shot.excluded ? undefined : t('shots.excludeHint')}
        onPress={() => {
          dispatch(toggleShotExclusion(shotStringId, shot.index));
          onClose();
        }}
      />
      {shot.source === 'manual' && (
        <ListRow
          icon="pencil-outline"
          title={t('shots.correct')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </Sheet>
  );
}

function CorrectionSheet({ shotStringId, shot, onClose }: ShotSheetProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const dispatch = useAppDispatch();
  const velocitySchema = createRequiredQuantitySchema(localization, {
    quantity: 'velocity',
    range: PLAUSIBLE_VELOCITY_RANGE_MPS,
    storedValue: shot.velocityMps,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ velocityMps: velocitySchema })),
    defaultValues: { velocityMps: formatters.formatInput('velocity', shot.velocityMps) },
  });
  const saveVelocity = handleSubmit(({ velocityMps }) => {
    dispatch(correctManualShot(shotStringId, shot.index, velocityMps));
    onClose();
  });
  return (
    <Sheet
      title={t('shots.number', { index: shot.index })}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={saveVelocity} />}
    >
      <QuantityField
        autoFocus
        control={control}
        name="velocityMps"
        quantity="velocity"
        label={t('shots.velocity')}
      />
    </Sheet>
  );
}
