import type { ReactElement } from 'react';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { getSelectedShotString, type ImportSource } from '../../../lib/import/import-source';
import { UNIT_SYMBOLS } from '../../../lib/units/conversion';
import { DropdownField } from '../../forms/dropdown-field';
import { Field } from '../../forms/field';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { SegmentedControl } from '../../ui/segmented-control';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

const VELOCITY_UNITS = ['mps', 'fps'] as const;
const SAMPLE_SHOT_COUNT = 3;

interface SourceFieldsProps {
  source: ImportSource;
  /** Receives null when the user wants another file or text. */
  onChange: (source: ImportSource | null) => void;
}

/** Names the source, and asks what it leaves open: which string, and which unit. */
export function SourceFields({ source, onChange }: SourceFieldsProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { fileName, shotStrings } = source;
  const { velocityUnit, shots } = getSelectedShotString(source);
  const sampleVelocities = shots
    .slice(0, SAMPLE_SHOT_COUNT)
    .map(({ velocity }) => formatters.formatNumber(velocity, 0, 2));
  return (
    <>
      <Row gap={8}>
        <Icon
          name={fileName === null ? 'clipboard-text-outline' : 'file-table-outline'}
          color="onSurfaceVariant"
        />
        <Text weight="medium" style={{ flex: 1 }}>
          {fileName ?? t('import.pasted')}
        </Text>
        <Button variant="text" label={t('import.changeSource')} onPress={() => onChange(null)} />
      </Row>
      {shotStrings.length > 1 && (
        <DropdownField
          label={t('import.stringChoice')}
          options={shotStrings.map((shotString, index) => ({
            value: String(index),
            label: joinDetails([
              t('import.stringOption', {
                number: index + 1,
                total: shotStrings.length,
                count: shotString.shots.length,
              }),
              source.savedIndexes.includes(index) && t('import.savedOption'),
            ]),
          }))}
          value={String(source.selectedIndex)}
          onChange={(index) => onChange({ ...source, selectedIndex: Number(index) })}
        />
      )}
      {velocityUnit === null && (
        <Field
          label={t('import.unitQuestion')}
          hint={t('import.unitHint', { velocities: joinDetails(sampleVelocities) })}
        >
          <SegmentedControl
            label={t('import.unitQuestion')}
            options={VELOCITY_UNITS.map((value) => ({ value, label: UNIT_SYMBOLS[value] }))}
            value={source.chosenUnit}
            onChange={(chosenUnit) => onChange({ ...source, chosenUnit })}
          />
        </Field>
      )}
    </>
  );
}
