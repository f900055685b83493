import type { ReactElement } from 'react';
import { settingsSchema } from '../../../lib/model/settings';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import {
  selectSettings,
  speechEnabledChanged,
  themeChanged,
} from '../../../lib/store/settings-slice';
import { useLocalization } from '../../hooks/use-localization';
import { ChronographRow } from '../../recording/chronograph-row';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { TabHeader } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { AboutSection } from './about-section';
import { LanguageRow } from './language-row';
import { LogFileSection } from './log-file-section';
import { UnitsSection } from './units-section';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { theme, isSpeechEnabled } = useAppSelector(selectSettings);
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ScrollContent>
        <UnitsSection />
        <Section title={t('settings.appearance')}>
          <Card isList>
            <Column style={{ padding: 12 }}>
              <SegmentedControl
                label={t('settings.theme')}
                options={settingsSchema.shape.theme.options.map((value) => ({
                  value,
                  label: t(`settings.themes.${value}`),
                }))}
                value={theme}
                onChange={(value) => dispatch(themeChanged(value))}
              />
            </Column>
            <Divider />
            <LanguageRow />
          </Card>
        </Section>
        <Section title={t('settings.recording')}>
          <Card isList>
            <ChronographRow />
            <Divider />
            <SwitchRow
              icon="volume-high"
              title={t('settings.speech')}
              description={t('settings.speechHint')}
              value={isSpeechEnabled}
              onChange={(isEnabled) => dispatch(speechEnabledChanged(isEnabled))}
            />
          </Card>
        </Section>
        <LogFileSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
