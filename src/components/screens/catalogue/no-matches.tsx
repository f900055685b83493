import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

interface NoMatchesProps {
  /** The active filter, if any. */
  calibreMm: number | null;
  onAddOwn: () => void;
  onClearFilter: () => void;
}

export function NoMatches({ calibreMm, onAddOwn, onClearFilter }: NoMatchesProps): ReactElement {
  const { t, formatters } = useLocalization();
  return (
    <EmptyState
      illustration="magnify"
      title={t('catalogue.noMatchTitle')}
      message={
        calibreMm === null
          ? t('catalogue.noMatchMessage')
          : t('catalogue.noMatchInCalibreMessage', { calibre: formatters.formatCalibre(calibreMm) })
      }
    >
      <Button icon="plus" label={t('catalogue.addOwn')} onPress={onAddOwn} />
      {calibreMm !== null && (
        <Button variant="text" label={t('catalogue.showAllCalibres')} onPress={onClearFilter} />
      )}
    </EmptyState>
  );
}
