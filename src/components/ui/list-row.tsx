import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Caption, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a list, a list card or a sheet. It is a control when `onPress` is given. */
export function ListRow({
  title,
  description,
  icon,
  color,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'onSurfaceVariant'} />}
      {leading}
      <Column grow gap={2}>
        <Text variant="title" weight="medium" color={color}>
          {title}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {trailing}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" color="onSurfaceVariant" />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
