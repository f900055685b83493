import { memo, type ReactElement, useState } from 'react';
import { useLocalization } from '../hooks/use-localization';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';

export type ExplanationTopic =
  'standardDeviation' | 'extremeSpread' | 'intervals' | 'plateau' | 'dropOff' | 'knee' | 'airUse';

interface ExplanationSheetProps {
  topics: readonly ExplanationTopic[];
  onClose: () => void;
}

export function ExplanationSheet({ topics, onClose }: ExplanationSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet title={t('explanations.title')} onClose={onClose}>
      {topics.map((topic) => (
        <Column key={topic} gap={4}>
          <Text role="heading" variant="title">
            {t(`explanations.${topic}.title`)}
          </Text>
          <Text color="onSurfaceVariant">{t(`explanations.${topic}.text`)}</Text>
        </Column>
      ))}
    </Sheet>
  );
}

/** An information button for the corner of a card. Its touch target overlaps the card's padding. */
export const ExplanationButton = memo(function ExplanationButton({
  topics,
}: {
  topics: readonly [ExplanationTopic, ...ExplanationTopic[]];
}): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column style={{ margin: -12, marginLeft: -8 }}>
      <IconButton
        icon="information-outline"
        color="onSurfaceVariant"
        label={t('explanations.open', { topic: t(`explanations.${topics[0]}.title`) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExplanationSheet topics={topics} onClose={() => setIsOpen(false)} />}
    </Column>
  );
});
