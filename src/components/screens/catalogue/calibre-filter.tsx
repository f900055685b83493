import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../../lib/theme/metrics';
import { NOMINAL_CALIBRES } from '../../../lib/units/calibre';
import { useLocalization } from '../../hooks/use-localization';
import { ChoiceChip } from '../../ui/chip';

interface CalibreFilterProps {
  /** Null includes every calibre. */
  value: number | null;
  onChange: (calibreMm: number | null) => void;
}

export function CalibreFilter({ value, onChange }: CalibreFilterProps): ReactElement {
  const { t, formatters } = useLocalization();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('projectile.calibre')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={t('catalogue.allCalibres')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {NOMINAL_CALIBRES.map(({ calibreMm, inchName }) => (
        <ChoiceChip
          key={inchName}
          label={`${formatters.formatValue('calibre', calibreMm)} (${inchName})`}
          isSelected={value === calibreMm}
          onPress={() => onChange(calibreMm)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: SCREEN_MARGIN, gap: 6 } });
