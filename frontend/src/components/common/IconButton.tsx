import { StyleSheet } from 'react-native';

import type { ContentColor } from '../../styles/colors';
import { TOUCH_TARGET } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ContentColor;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, color, disabled, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
