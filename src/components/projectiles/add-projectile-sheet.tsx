import type { ReactElement } from 'react';
import type { Projectile } from '../../lib/model/projectile';
import { useAppDispatch } from '../../lib/store/hooks';
import {
  addUserProjectile,
  type UserProjectileFields,
} from '../../lib/store/user-projectile-thunks';
import { useLocalization } from '../hooks/use-localization';
import { ProjectileFormSheet } from './projectile-form-sheet';

interface AddProjectileSheetProps {
  initialFields: Partial<UserProjectileFields>;
  onAdd: (projectile: Projectile) => void;
  onClose: () => void;
}

export function AddProjectileSheet({
  initialFields,
  onAdd,
  onClose,
}: AddProjectileSheetProps): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return (
    <ProjectileFormSheet
      title={t('projectile.addTitle')}
      initialFields={initialFields}
      onSave={(fields) => {
        const id = dispatch(addUserProjectile(fields));
        onAdd({ ...fields, id, source: 'user' });
      }}
      onClose={onClose}
    />
  );
}
