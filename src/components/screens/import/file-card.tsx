import { type ReactElement, useState } from 'react';
import { describeImportError } from '../../../lib/import/describe-import-error';
import { MAX_SHOT_FILE_BYTES, parseShotFile } from '../../../lib/import/parse-shot-file';
import type { ParsedShotString } from '../../../lib/import/parsed-shot-string';
import { pickTextFile } from '../../../lib/import/pick-text-file';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

interface FileCardProps {
  onParse: (fileName: string, shotStrings: ParsedShotString[]) => void;
}

export function FileCard({ onParse }: FileCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { filePicker } = useServices().dependencies;
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    setErrorMessage(null);
    setIsReading(true);
    const file = await pickTextFile(filePicker, MAX_SHOT_FILE_BYTES);
    setIsReading(false);
    if (file.status === 'cancelled') return;
    if (file.status === 'rejected') {
      setErrorMessage(describeImportError(localization, file.errorCode));
      return;
    }
    const result = parseShotFile(file.text);
    if (result.status === 'parsed') onParse(file.name, result.shotStrings);
    else setErrorMessage(describeImportError(localization, result.errorCode));
  }

  return (
    <Card style={{ gap: 14 }}>
      <Row gap={12} align="flex-start">
        <Icon name="file-table-outline" size={28} color="primary" />
        <Column grow gap={2}>
          <Text role="heading" variant="title">
            {t('import.fileTitle')}
          </Text>
          <Text color="onSurfaceVariant">{t('import.fileMessage')}</Text>
        </Column>
      </Row>
      {errorMessage !== null && (
        <Banner
          color="error"
          icon="file-alert-outline"
          title={t('import.fileRefused')}
          message={errorMessage}
        />
      )}
      <Button
        icon="folder-open-outline"
        label={t('import.chooseFile')}
        isLoading={isReading}
        onPress={() => void chooseFile()}
      />
    </Card>
  );
}
