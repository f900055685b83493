import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';
import type { ColorToken } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
