import type { ReactElement, ReactNode } from 'react';
import { Column } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap={8} style={{ marginTop: 8 }}>
      <Text role="heading" weight="semibold" color="onSurfaceVariant">
        {title}
      </Text>
      {children}
    </Column>
  );
}
