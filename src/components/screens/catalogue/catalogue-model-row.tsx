import type { ReactElement } from 'react';
import { getModelName, type CatalogueModel } from '../../../lib/catalogue/catalogue';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { useLocalization } from '../../hooks/use-localization';
import { Chevron, ListRow } from '../../ui/list-row';

interface CatalogueModelRowProps {
  model: CatalogueModel;
  onPress: () => void;
}

export function CatalogueModelRow({ model, onPress }: CatalogueModelRowProps): ReactElement {
  const { formatters } = useLocalization();
  return (
    <ListRow
      title={getModelName(model)}
      description={joinDetails(model.calibresMm.map(formatters.formatCalibre))}
      trailing={<Chevron />}
      onPress={onPress}
    />
  );
}
