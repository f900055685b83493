import type { ReactElement } from 'react';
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
        <Column key={collection} gap={4}>
          <Divider />
          <Text role="heading" weight="semibold" style={{ marginTop: 8 }}>
            {t(`logFile.collections.${collection}`)}
          </Text>
          <Row wrap style={{ columnGap: 24 }}>
            {COUNT_NAMES.filter((name) => result[collection][name] > 0).map((name) => (
              <Statistic
                key={name}
                label={t(`logFile.counts.${name}`)}
                value={formatters.formatNumber(result[collection][name])}
                color={name === 'addedCount' || name === 'updatedCount' ? 'primary' : undefined}
              />
            ))}
          </Row>
        </Column>
      ))}
      {hasSkippedRecords && <Caption>{t('logFile.skippedHint')}</Caption>}
    </>
  );
}
