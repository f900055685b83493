import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGuns, selectUserProjectiles } from '../../../lib/store/log-selectors';
import { useAppTheme } from '../../hooks/use-app-theme';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { LogFileOutcomeSheet } from './log-file-outcome-sheet';
import { type TransferProgress, useLogFileTransfer } from './use-log-file-transfer';

export function LogFileSection(): ReactElement {
  const { t } = useLocalization();
  const transfer = useLogFileTransfer();
  const { progress, outcome } = transfer;
  const isLogEmpty = useAppSelector(
    (state) => selectGuns(state).length + selectUserProjectiles(state).length === 0,
  );
  const isBusy = progress !== null;
  const isExporting = progress?.phase === 'exporting';
  return (
    <Section title={t('logFile.title')}>
      <Card isList>
        <View>
          <ListRow
            icon="tray-arrow-up"
            title={t('logFile.export')}
            description={t(isLogEmpty ? 'logFile.nothingToExport' : 'logFile.exportHint')}
            color={isLogEmpty ? 'onSurfaceVariant' : undefined}
            disabled={isLogEmpty || isBusy}
            onPress={transfer.exportLog}
          />
          {isExporting && <ProgressOverlay {...progress} />}
        </View>
        <Divider />
        <View>
          <ListRow
            icon="tray-arrow-down"
            title={t('logFile.merge')}
            description={t('logFile.mergeHint')}
            disabled={isBusy}
            onPress={transfer.mergeLogFile}
          />
          {isBusy && !isExporting && <ProgressOverlay {...progress} />}
        </View>
      </Card>
      {outcome && (
        <LogFileOutcomeSheet
          outcome={outcome}
          onChooseFile={transfer.mergeLogFile}
          onRetryStoring={transfer.retryStoring}
          onClose={transfer.dismissOutcome}
        />
      )}
    </Section>
  );
}

/** Covers the row that was pressed, so that it is in view and the layout does not shift. */
function ProgressOverlay({ phase, fraction }: TransferProgress): ReactElement {
  const { colors } = useAppTheme();
  const label = useLocalization().t(`logFile.phases.${phase}`);
  return (
    <Column
      gap={8}
      justify="center"
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.surface }]}
    >
      <Text weight="medium" aria-live="polite">
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: 16 },
  bar: { height: 4, borderRadius: 2, overflow: 'hidden' },
});
