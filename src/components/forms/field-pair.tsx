import type { ReactElement } from 'react';
import { CARD_GAP } from '../../lib/theme/metrics';
import { useIsCompact } from '../hooks/use-is-compact';
import { Column, Row } from '../ui/stack';

/** Two short fields side by side, or one above the other where the screen is narrow. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const isCompact = useIsCompact();
  if (isCompact) return <Column gap={CARD_GAP}>{children}</Column>;
  return (
    <Row gap={CARD_GAP} align="flex-start">
      <Column grow>{children[0]}</Column>
      <Column grow>{children[1]}</Column>
    </Row>
  );
}
