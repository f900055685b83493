import type { ReactElement } from 'react';
import type { CatalogueModel } from '../../../lib/catalogue/catalogue';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { useLocalization } from '../../hooks/use-localization';
import { Chevron, ListRow } from '../../ui/list-row';

interface CatalogueModelRowProps {
  model: CatalogueModel;
  onPress: () => void;
}

export function CatalogueModelRow({ model, onPress }: CatalogueModelRowProps): ReactElement {
  const { formatters } = useLocalization();
  const calibres = model.calibresMm.map((calibreMm) =>
    formatters.formatValue('calibre', calibreMm),
  );
  return (
    <ListRow
      title={model.model}
      description={joinDetails([
        model.maker,
        `${calibres.join(' / ')}\u00A0${formatters.quantities.calibre.symbol}`,
      ])}
      trailing={<Chevron />}
      onPress={onPress}
    />
  );
}
