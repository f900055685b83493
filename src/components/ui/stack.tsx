import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grow,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ style, ...stackProps }: StackProps): ReactElement {
  return <Column align="center" {...stackProps} style={[{ flexDirection: 'row' }, style]} />;
}
