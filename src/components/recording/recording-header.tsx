import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../lib/theme/metrics';
import { Header } from '../ui/header';
import { Caption } from '../ui/text';
import { ChronographChip } from './chronograph-chip';
import { SpeechToggle } from './speech-toggle';

/** The actions leave little room beside the title, so the subtitle runs below them. */
export const RecordingHeader = memo(function RecordingHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View>
      <Header title={title}>
        <SpeechToggle />
        <ChronographChip detail="battery" />
      </Header>
      <Caption numberOfLines={2} style={styles.subtitle}>
        {subtitle}
      </Caption>
    </View>
  );
});

const styles = StyleSheet.create({
  subtitle: {
    marginTop: -8,
    marginBottom: 8,
    marginLeft: 56,
    marginRight: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
});
