import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import type { IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled action on the app bar's color. Put several in a View with `layout.row`. */
export function HeaderAction({ icon, label, disabled, onPress }: IconButtonProps) {
  const backgroundColor = usePalette().appBarControl;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.action, disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} color="onAppBar" size={20} />
      </View>
      <Text variant="label" color="onAppBar" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  pill: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.45 },
});
