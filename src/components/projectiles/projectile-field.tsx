import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { describeProjectile } from '../../lib/i18n/descriptions';
import type { Projectile } from '../../lib/model/projectile';
import { PickerField } from '../forms/picker-field';
import { useLocalization } from '../hooks/use-localization';
import { ProjectilePickerSheet } from './projectile-picker-sheet';

interface ProjectileFieldProps {
  value: Projectile | null;
  /** The gun's calibre, which filters the list. */
  calibreMm: number;
  onChange: (projectile: Projectile) => void;
  errorMessage?: string;
}

export function ProjectileField({
  value,
  calibreMm,
  onChange,
  errorMessage,
}: ProjectileFieldProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('setup.projectile')}
        value={value && describeProjectile(localization, value)}
        placeholder={t('projectilePicker.placeholder')}
        errorMessage={errorMessage}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ProjectilePickerSheet
          selectedId={value?.id}
          calibreMm={calibreMm}
          onSelect={(projectile) => {
            setIsOpen(false);
            onChange(projectile);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
