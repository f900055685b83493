import type { ComponentProps, ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { describeRange } from '../../lib/forms/field-schemas';
import {
  PROJECTILE_QUANTITY_FIELDS,
  type ProjectileFormValues,
} from '../../lib/forms/projectile-form';
import { ballisticCoefficientSchema, projectileSchema } from '../../lib/model/projectile';
import type { UserProjectileFields } from '../../lib/store/user-projectile-thunks';
import { CONTROL_HEIGHT } from '../../lib/theme/metrics';
import { NOMINAL_CALIBRES } from '../../lib/units/calibre';
import { Field } from '../forms/field';
import { FieldPair } from '../forms/field-pair';
import { QuantityField, TextField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';
import { ChoiceChip } from '../ui/chip';
import { SegmentedControl } from '../ui/segmented-control';
import { Column, Row } from '../ui/stack';

interface ProjectileFormFieldsProps {
  control: Control<ProjectileFormValues, unknown, UserProjectileFields>;
}

export function ProjectileFormFields({ control }: ProjectileFormFieldsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: dragModel } = useController({ control, name: 'dragModel' });
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} />
      <FieldPair>
        <TextField
          control={control}
          name="maker"
          label={t('projectile.maker')}
          placeholder={t('common.optional')}
        />
        <SegmentedField
          label={t('projectile.kind')}
          options={projectileSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`projectile.kinds.${value}`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </FieldPair>
      <QuantityField
        control={control}
        name="weight"
        quantity="mass"
        label={t('projectile.weight')}
        hint={describeRange(localization, PROJECTILE_QUANTITY_FIELDS.weight)}
      />
      <CalibreField control={control} />
      <FieldPair>
        <QuantityField
          control={control}
          name="ballisticCoefficient"
          quantity="ballisticCoefficient"
          label={t('projectile.ballisticCoefficient')}
          placeholder={t('common.optional')}
        />
        <SegmentedField
          label={t('projectile.dragModel')}
          options={ballisticCoefficientSchema.shape.dragModel.options.map((value) => ({
            value,
            label: value,
          }))}
          value={dragModel.value}
          onChange={dragModel.onChange}
        />
      </FieldPair>
    </>
  );
}

/** As high as the text field beside it. */
function SegmentedField(props: ComponentProps<typeof SegmentedControl>): ReactElement {
  return (
    <Field label={props.label}>
      <Column justify="center" style={{ minHeight: CONTROL_HEIGHT }}>
        <SegmentedControl {...props} />
      </Column>
    </Field>
  );
}

/** Takes any head size in millimetres. The inch names fill in their nominal size. */
function CalibreField({ control }: ProjectileFormFieldsProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { field } = useController({ control, name: 'calibre' });
  return (
    <Column>
      <QuantityField
        control={control}
        name="calibre"
        quantity="calibre"
        label={t('projectile.calibre')}
      />
      <Row
        wrap
        role="radiogroup"
        aria-label={t('projectile.commonCalibres')}
        style={{ columnGap: 6 }}
      >
        {NOMINAL_CALIBRES.map(({ calibreMm, inchName }) => {
          const text = formatters.formatInput('calibre', calibreMm);
          return (
            <ChoiceChip
              key={inchName}
              label={inchName}
              isSelected={field.value === text}
              onPress={() => field.onChange(text)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
