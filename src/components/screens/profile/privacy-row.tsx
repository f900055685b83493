import { type ReactElement, useState } from 'react';
import { useLocalization } from '../../hooks/use-localization';
import { Chevron, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const TOPICS = [
  { name: 'uploaded', icon: 'cloud-lock-outline' },
  { name: 'shared', icon: 'account-group-outline' },
  { name: 'private', icon: 'eye-off-outline' },
] as const;

/** Opens a summary of what leaves the phone. */
export function PrivacyRow(): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-lock-outline"
        title={t('privacy.title')}
        description={t('privacy.hint')}
        trailing={<Chevron />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet layout="rows" title={t('privacy.title')} onClose={() => setIsOpen(false)}>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.${name}Title`)}
              description={t(`privacy.${name}Message`)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
