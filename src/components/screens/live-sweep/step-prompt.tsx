import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatSetting } from '../../../lib/i18n/sweep-descriptions';
import type { Sweep } from '../../../lib/model/sweep';
import type { StepShotString } from '../../../lib/store/sweep-steps';
import { useLocalization } from '../../hooks/use-localization';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Takes the position of the last shot until the new step has one. */
export function StepPrompt({ sweep, step }: { sweep: Sweep; step: StepShotString }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const setting = formatSetting(localization, sweep, step.sweepStep.settingValue);
  return (
    <Column gap={4} justify="center" style={styles.container}>
      <Text variant="heading" align="center">
        {t(`liveSweep.promptTitle.${sweep.parameter}`, { setting })}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t('liveSweep.promptMessage')}
      </Text>
    </Column>
  );
}

// The height of `LastShot`, so that the chart does not move when the first shot arrives.
const styles = StyleSheet.create({ container: { minHeight: 132 } });
