import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BallisticsFigure } from '../../../lib/export/ballistics-figures';
import { useLocalization } from '../../hooks/use-localization';
import { ChipButton } from '../../ui/chip';
import { Statistic } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

const LABEL_KEYS = {
  muzzleVelocity: 'export.muzzleVelocity',
  standardDeviation: 'statistics.standardDeviation',
  extremeSpread: 'statistics.extremeSpread',
  weight: 'export.weight',
  calibre: 'export.calibre',
  ballisticCoefficient: 'export.ballisticCoefficient',
} as const;

interface ExportFigureRowProps {
  figure: BallisticsFigure;
  isCopied: boolean;
  /** Receives the displayed digits with a decimal point and no unit. */
  onCopy: (plainNumber: string) => void;
}

export function ExportFigureRow({ figure, isCopied, onCopy }: ExportFigureRowProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { name, value, fractionDigits, symbol } = figure;
  const label = t(LABEL_KEYS[name]);
  if (value === null) {
    return (
      <Column accessible justify="center" style={styles.row}>
        <Caption>{label}</Caption>
        <Text>
          {t(
            name === 'ballisticCoefficient'
              ? 'export.noBallisticCoefficient'
              : 'export.needsTwoShots',
          )}
        </Text>
      </Column>
    );
  }

  const digits = formatters.formatNumber(value, fractionDigits);
  return (
    <Row gap={8} style={styles.row}>
      <Column grow>
        <Statistic
          label={label}
          value={digits}
          unit={symbol ?? undefined}
          variant={name === 'muzzleVelocity' ? 'headline' : 'statistic'}
        />
      </Column>
      <ChipButton
        aria-label={t(isCopied ? 'export.copiedFigure' : 'export.copyFigure', { figure: label })}
        label={t(isCopied ? 'export.copied' : 'export.copy')}
        icon={isCopied ? 'check' : 'content-copy'}
        color={isCopied ? 'primary' : 'onSurface'}
        onPress={() => onCopy(digits.replace(formatters.decimalMark, '.'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingVertical: 2 } });
