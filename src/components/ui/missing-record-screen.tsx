import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/use-localization';
import { EmptyState } from './empty-state';
import { Header } from './header';
import { Screen, ScrollContent } from './screen';

/** Stands in for a screen whose record was deleted while the screen was in the stack. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen header={<Header title={t('missing.header')} />}>
      <ScrollContent>
        <EmptyState
          illustration="trash-can-outline"
          color="onSurfaceVariant"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
