import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Logo } from '../../ui/logo';
import { Section } from '../../ui/section';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

export function AboutSection(): ReactElement {
  const { t } = useLocalization();
  return (
    <Section title={t('settings.about')}>
      <Card style={{ gap: 12 }}>
        <Row gap={12}>
          <Logo size={48} />
          <Column grow>
            <Text variant="title">{t('settings.appName')}</Text>
            <Caption>{t('settings.tagline')}</Caption>
          </Column>
        </Row>
        <Text color="onSurfaceVariant">{t('settings.privacy')}</Text>
      </Card>
    </Section>
  );
}
