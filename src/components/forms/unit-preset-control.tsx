import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { UNIT_PRESETS } from '../../lib/model/settings';
import { useAppDispatch, useAppSelector } from '../../lib/store/hooks';
import { selectUnits, unitsChanged } from '../../lib/store/settings-slice';
import { useLocalization } from '../hooks/use-localization';
import { SegmentedControl } from '../ui/segmented-control';

const PRESET_NAMES = ['metric', 'uk', 'us'] as const;

/** Sets all four units at once. No segment is selected for a custom combination. */
export function UnitPresetControl(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  return (
    <SegmentedControl
      label={t('unitPresets.label')}
      options={PRESET_NAMES.map((name) => ({ value: name, label: t(`unitPresets.${name}`) }))}
      value={PRESET_NAMES.find((name) => shallowEqual(UNIT_PRESETS[name], units)) ?? null}
      onChange={(name) => dispatch(unitsChanged(UNIT_PRESETS[name]))}
    />
  );
}
