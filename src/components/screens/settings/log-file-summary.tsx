import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MergeResult } from '../../../lib/store/merge-log';
import { useLocalization } from '../../hooks/use-localization';
import { Divider } from '../../ui/divider';
import { Statistic } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

const COLLECTIONS = ['guns', 'shotStrings', 'sweeps', 'userProjectiles'] as const;
const COUNT_NAMES = ['addedCount', 'updatedCount', 'unchangedCount', 'skippedCount'] as const;

/** Lists the non-zero counts of each collection that the file holds. */
export function LogFileSummary({ result }: { result: MergeResult }): ReactElement {
  const { t, formatters } = useLocalization();
  const collections = COLLECTIONS.filter((collection) =>
    COUNT_NAMES.some((name) => result[collection][name] > 0),
  );
  if (collections.length === 0) return <Text>{t('logFile.emptyFile')}</Text>;

  const hasSkippedRecords = collections.some((collection) => result[collection].skippedCount > 0);
  return (
    <>
      {collections.map((collection) => (
        <Fragment key={collection}>
          <Divider />
          <Column gap={4}>
            <Text role="heading" variant="title" weight="medium">
              {t(`logFile.collections.${collection}`)}
            </Text>
            <Row wrap style={styles.counts}>
              {COUNT_NAMES.filter((name) => result[collection][name] > 0).map((name) => (
                <View key={name} style={styles.count}>
                  <Statistic
                    label={t(`logFile.counts.${name}`)}
                    value={formatters.formatNumber(result[collection][name])}
                    color={name === 'addedCount' || name === 'updatedCount' ? 'primary' : undefined}
                  />
                </View>
              ))}
            </Row>
          </Column>
        </Fragment>
      ))}
      {hasSkippedRecords && <Caption>{t('logFile.skippedHint')}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { columnGap: 20 },
  count: { minWidth: 72 },
});
