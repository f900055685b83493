import { type ReactElement, useState } from 'react';
import { analyseShotString, type AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { getBallisticsData } from '../../../lib/export/ballistics-data';
import { createBallisticsFile } from '../../../lib/export/ballistics-file';
import { createShotsCsv } from '../../../lib/export/shots-csv';
import type { Gun } from '../../../lib/model/gun';
import type { ShotString } from '../../../lib/model/shot-string';
import { useLocalization } from '../../hooks/use-localization';
import { useShareFile } from '../../hooks/use-share-file';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Caption } from '../../ui/text';
import { ExportFigures } from './export-figures';

const SCOPES = ['whole', 'plateau'] as const;

interface ExportSheetProps {
  shotString: ShotString;
  gun: Gun;
  onClose: () => void;
}

export function ExportSheet({ shotString, gun, onClose }: ExportSheetProps): ReactElement {
  const { t, formatters } = useLocalization();
  const shareFile = useShareFile();
  const { plateau } = analyseShotString(shotString);
  // A shooter stays on the regulator, so the plateau is the default where there is one.
  const [chosenScope, setChosenScope] = useState<AnalysisScope>('plateau');
  const scope = plateau ? chosenScope : 'whole';
  const data = getBallisticsData(shotString, scope);

  return (
    <Sheet
      title={t('export.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('export.shotsFile')}
            onPress={() => void shareFile(createShotsCsv(shotString, gun, formatters.units))}
          />
          {data && (
            <Button
              label={t('export.figuresFile')}
              onPress={() => void shareFile(createBallisticsFile(data, shotString, gun))}
            />
          )}
        </ButtonRow>
      }
    >
      {plateau && (
        <SegmentedControl
          label={t('export.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`export.${value}`) }))}
          value={scope}
          onChange={setChosenScope}
        />
      )}
      {data ? (
        <>
          <Caption>
            {plateau && scope === 'plateau'
              ? t('export.plateauBasis', { first: plateau.firstIndex, last: plateau.lastIndex })
              : t(plateau ? 'export.basis' : 'export.noPlateauBasis', { count: data.shotCount })}
          </Caption>
          <ExportFigures key={scope} data={data} />
        </>
      ) : (
        <Banner
          color="tertiary"
          icon="information-outline"
          title={t('export.noShotsTitle')}
          message={t('export.noShotsMessage')}
        />
      )}
    </Sheet>
  );
}
