import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getModelName, type CatalogueModel } from '../../../lib/catalogue/catalogue';
import { searchModels } from '../../../lib/catalogue/search';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { SCREEN_MARGIN } from '../../../lib/theme/metrics';
import { SearchField } from '../../forms/search-field';
import { useLocalization } from '../../hooks/use-localization';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { PinnedContent } from '../../ui/pinned-content';
import { SearchResultList } from '../../ui/search-result-list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface ModelPickerSheetProps {
  selectedModelId: string | null;
  onSelectModel: (model: CatalogueModel) => void;
  /** `typedName` is the search text, which may be empty. */
  onClearModel: (typedName: string) => void;
  onClose: () => void;
}

export function ModelPickerSheet({
  selectedModelId,
  onSelectModel,
  onClearModel,
  onClose,
}: ModelPickerSheetProps): ReactElement {
  const { t, formatters } = useLocalization();
  const [query, setQuery] = useState('');
  const name = query.trim();
  return (
    <Sheet layout="fullHeight" title={t('gunEditor.model')} onClose={onClose}>
      <PinnedContent>
        <SearchField label={t('gunEditor.searchModels')} value={query} onChange={setQuery} />
      </PinnedContent>
      <SearchResultList
        query={query}
        data={searchModels({ query, calibreMm: null })}
        keyExtractor={({ id }) => id}
        renderItem={({ item: model }) => (
          <ListRow
            title={getModelName(model)}
            description={joinDetails(model.calibresMm.map(formatters.formatCalibre))}
            trailing={model.id === selectedModelId && <Icon name="check" color="primary" />}
            onPress={() => onSelectModel(model)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center" style={styles.noMatches}>
            {t('gunEditor.noMatches')}
          </Text>
        }
      />
      <Divider />
      <ListRow
        icon="pencil-outline"
        color="primary"
        title={name ? t('gunEditor.useTypedName', { name }) : t('gunEditor.noModel')}
        onPress={() => onClearModel(name)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noMatches: { padding: 2 * SCREEN_MARGIN },
});
