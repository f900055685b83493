import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../lib/theme/metrics';
import { Text } from './text';

/** Starts a group of `ListRow`s in a virtualised list. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" weight="semibold" color="primary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
});
