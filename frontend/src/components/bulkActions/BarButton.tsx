import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import type { IconButtonProps } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** An icon over its label. Several share the width of a footer. */
export function BarButton({ icon, label, color = 'primary', disabled, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 48, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.4 },
});
