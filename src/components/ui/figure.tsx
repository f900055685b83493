import { memo, type ReactElement } from 'react';
import type { ColorToken } from '../../lib/theme/palette';
import { Column, Row } from './stack';
import { Caption, Text } from './text';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'lastShot' | 'headline' | 'statistic' | 'title';
  color?: ColorToken;
}

const UNIT_VARIANTS = {
  lastShot: 'appBar',
  headline: 'body',
  statistic: 'caption',
  title: 'caption',
} as const;

/** A number with its smaller unit, which never wraps away from it. */
export function Figure({ value, unit, variant = 'statistic', color }: FigureProps): ReactElement {
  return (
    <Row align="baseline" gap={variant === 'lastShot' ? 6 : 3}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant={UNIT_VARIANTS[variant]} weight="regular" color="onSurfaceVariant">
          {unit}
        </Text>
      )}
    </Row>
  );
}

/** A figure below its label. */
export const Statistic = memo(function Statistic({
  label,
  ...figure
}: FigureProps & { label: string }): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, figure.value, figure.unit].join(' ').trim()}
    >
      <Caption maxFontSizeMultiplier={1.3}>{label}</Caption>
      <Figure {...figure} />
    </Column>
  );
});
