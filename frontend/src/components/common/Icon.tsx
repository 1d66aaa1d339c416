import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { type ContentColor, resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ContentColor;
  size?: number;
}

/** A decorative icon. The control that holds it carries the label. */
export function Icon({ name, color = 'secondary', size = 24 }: IconProps) {
  const iconColor = resolveColor(usePalette(), color);
  return <MaterialDesignIcons name={name} color={iconColor} size={size} aria-hidden />;
}
