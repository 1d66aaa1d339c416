import { StyleSheet } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FabProps {
  /** The visible noun, such as "Contact". */
  label: string;
  /** The whole action, such as "Add contact". */
  accessibilityLabel: string;
  icon?: IconName;
  onPress(): void;
}

export function Fab({ label, accessibilityLabel, icon = 'plus', onPress }: FabProps) {
  const { primary, floatingShadow } = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={[styles.fab, { backgroundColor: primary, boxShadow: floatingShadow }]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color="onPrimary" />
      <Text variant="heading" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: 20,
    borderRadius: radius.card,
  },
});
