import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { compareShotStrings } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import type { ShotString } from '../../../lib/model/shot-string';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { ComparedStringRow } from './compared-string-row';
import { CurvesCard } from './curves-card';
import { SpreadComparisonCard } from './spread-comparison-card';

export function ComparisonCards({ shotStrings }: { shotStrings: ShotString[] }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [scope, setScope] = useState<AnalysisScope>('whole');
  const comparison = compareShotStrings(shotStrings, scope);
  const hasSeveralGuns = new Set(shotStrings.map(({ gunId }) => gunId)).size > 1;
  return (
    <>
      <Card isList>
        <Column style={{ paddingVertical: 6 }}>
          {comparison.entries.map((entry, offset) => (
            <ComparedStringRow
              key={entry.shotString.id}
              entry={entry}
              offset={offset}
              scope={scope}
              showsGunName={hasSeveralGuns}
              onPress={() =>
                navigation.navigate('StringResult', { shotStringId: entry.shotString.id })
              }
            />
          ))}
        </Column>
        <Divider />
        <SwitchRow
          title={t('compare.plateausOnly')}
          description={t('compare.plateausOnlyHint')}
          value={scope === 'plateau'}
          onChange={(isOn) => setScope(isOn ? 'plateau' : 'whole')}
        />
      </Card>
      <SpreadComparisonCard comparison={comparison} measure="standardDeviation" scope={scope} />
      <SpreadComparisonCard comparison={comparison} measure="extremeSpread" scope={scope} />
      <CurvesCard entries={comparison.entries} scope={scope} />
    </>
  );
}
