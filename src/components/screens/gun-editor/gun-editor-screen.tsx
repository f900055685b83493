import type { ReactElement } from 'react';
import { createGunDraft } from '../../../lib/forms/gun-form';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGun } from '../../../lib/store/log-selectors';
import type { ScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { GunForm } from './gun-form';

export function GunEditorScreen({ route }: ScreenProps<'GunEditor'>): ReactElement {
  const { gunId, ...prefill } = route.params ?? {};
  const gun = useAppSelector((state) => (gunId ? selectGun(state, gunId) : undefined));
  if (gunId && !gun) return <MissingRecordScreen />;
  return <GunForm gunId={gunId} initialDraft={gun ?? createGunDraft(prefill)} />;
}
