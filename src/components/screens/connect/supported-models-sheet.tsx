import type { ReactElement } from 'react';
import { SUPPORTED_MODELS } from '../../../lib/chronograph/drivers/driver-list';
import { useLocalization } from '../../hooks/use-localization';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function SupportedModelsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet title={t('connect.supported.title')} onClose={onClose}>
      {SUPPORTED_MODELS.map((model) => (
        <Row key={model} gap={12}>
          <Icon name="check" size={20} color="primary" />
          <Text variant="title" weight="medium">
            {model}
          </Text>
        </Row>
      ))}
      <Text color="onSurfaceVariant">{t('connect.supported.untested')}</Text>
      <Text color="onSurfaceVariant">{t('connect.supported.others')}</Text>
    </Sheet>
  );
}
