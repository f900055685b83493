import { Fragment, type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { BallisticsData } from '../../../lib/export/ballistics-data';
import {
  type BallisticsFigure,
  listBallisticsFigures,
} from '../../../lib/export/ballistics-figures';
import { useLocalization } from '../../hooks/use-localization';
import { useServices } from '../../hooks/use-services';
import { Divider } from '../../ui/divider';
import { useShowSnackbar } from '../../ui/snackbar-provider';
import { Column } from '../../ui/stack';
import { ExportFigureRow } from './export-figure-row';

/** The figure that was copied last stays marked, which shows the user what to enter next. */
export function ExportFigures({ data }: { data: BallisticsData }): ReactElement {
  const { t, formatters } = useLocalization();
  const { clipboard } = useServices().dependencies;
  const showSnackbar = useShowSnackbar();
  const [copiedName, setCopiedName] = useState<BallisticsFigure['name'] | null>(null);

  async function copyFigure(name: BallisticsFigure['name'], plainNumber: string): Promise<void> {
    try {
      await clipboard.copyText(plainNumber);
      setCopiedName(name);
      AccessibilityInfo.announceForAccessibility(t('export.copied'));
    } catch {
      setCopiedName(null);
      showSnackbar({ message: t('export.copyFailed') });
    }
  }

  return (
    <Column>
      {listBallisticsFigures(data, formatters.units).map((figure, index) => (
        <Fragment key={figure.name}>
          {index > 0 && <Divider />}
          <ExportFigureRow
            figure={figure}
            isCopied={figure.name === copiedName}
            onCopy={(plainNumber) => void copyFigure(figure.name, plainNumber)}
          />
        </Fragment>
      ))}
    </Column>
  );
}
