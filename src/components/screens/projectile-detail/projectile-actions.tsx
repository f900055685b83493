import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Projectile } from '../../../lib/model/projectile';
import { useAppDispatch } from '../../../lib/store/hooks';
import {
  deleteUserProjectile,
  restoreUserProjectile,
  updateUserProjectile,
} from '../../../lib/store/user-projectile-thunks';
import { useLocalization } from '../../hooks/use-localization';
import { AddProjectileSheet } from '../../projectiles/add-projectile-sheet';
import { ProjectileFormSheet } from '../../projectiles/projectile-form-sheet';
import { Button, ButtonRow } from '../../ui/button';
import { useShowSnackbar } from '../../ui/snackbar-provider';

export function CatalogueProjectileActions({
  projectile,
}: {
  projectile: Projectile;
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('projectile.copy')}
        onPress={() => setIsCopying(true)}
      />
      {isCopying && (
        <AddProjectileSheet
          initialFields={projectile}
          onAdd={({ id }) =>
            navigation.dispatch(StackActions.replace('ProjectileDetail', { projectileId: id }))
          }
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}

export function UserProjectileActions({ projectile }: { projectile: Projectile }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [isEditing, setIsEditing] = useState(false);

  function deleteProjectile(): void {
    navigation.goBack();
    dispatch(deleteUserProjectile(projectile.id));
    showSnackbar({
      message: t('projectile.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(restoreUserProjectile(projectile.id)),
      },
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={deleteProjectile}
        />
        <Button icon="pencil-outline" label={t('common.edit')} onPress={() => setIsEditing(true)} />
      </ButtonRow>
      {isEditing && (
        <ProjectileFormSheet
          title={t('projectile.editTitle')}
          hint={t('projectile.editHint')}
          initialFields={projectile}
          onSave={(fields) => dispatch(updateUserProjectile(projectile.id, fields))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
