import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { I18nManager, StyleSheet } from 'react-native';

import { type ContentColor, resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';

export type IconName = MaterialDesignIconsIconName;

/** The icons that point along the reading direction. Media controls and clocks do not. */
const DIRECTIONAL_ICON =
  /^(send|file-send|email-fast|reply|undo|redo|login|logout|exit-to-app|open-in-new|format-list-bulleted|sort$)|^(account-)?(arrow|chevron)-.*(left|right)/;

interface IconProps {
  name: IconName;
  color?: ContentColor;
  size?: number;
}

/** A decorative icon. The control that holds it carries the label. */
export function Icon({ name, color = 'secondary', size = 24 }: IconProps) {
  const iconColor = resolveColor(usePalette(), color);
  const style = I18nManager.isRTL && DIRECTIONAL_ICON.test(name) && styles.mirrored;
  return (
    <MaterialDesignIcons name={name} color={iconColor} size={size} style={style} aria-hidden />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
