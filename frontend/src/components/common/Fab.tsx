import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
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

/** In large text it shows only its icon, so that it does not cover the list. */
export function Fab({ label, accessibilityLabel, icon = 'plus', onPress }: FabProps) {
  const { primary, floatingShadow } = usePalette();
  const isIconOnly = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={[styles.fab, { backgroundColor: primary, boxShadow: floatingShadow }]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color="onPrimary" />
      {!isIconOnly && (
        <Text variant="heading" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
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
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  label: { paddingEnd: spacing.xs },
});
