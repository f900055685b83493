import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeSetting } from '../../../lib/i18n/sweep-descriptions';
import { SweepChart } from '../../charts/sweep-chart';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { ExplanationButton } from '../../ui/explanation-sheet';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

/** The growing curve below the knee so far. */
export function LiveCurveCard(chartProps: ComponentProps<typeof SweepChart>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { sweep, knee } = chartProps.analysis;
  return (
    <Card style={styles.card}>
      <Row gap={8}>
        <Text
          weight="semibold"
          color={knee.status === 'found' ? 'tertiary' : 'onSurface'}
          style={styles.title}
        >
          {knee.status === 'found'
            ? t('liveSweep.knee.found', {
                setting: describeSetting(localization, sweep, knee.settingValue),
              })
            : t(`liveSweep.knee.${knee.status}`)}
        </Text>
        <ExplanationButton topics={['knee']} />
      </Row>
      <SweepChart {...chartProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 14 },
  title: { flex: 1 },
});
