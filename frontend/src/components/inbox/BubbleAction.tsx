import { StyleSheet } from 'react-native';

import type { ContentColor } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface BubbleActionProps {
  icon: IconName;
  label: string;
  color: ContentColor;
  disabled?: boolean;
  onPress(): void;
}

/** A line of a message that can be tapped: an attachment, the quoted text, Retry. */
export function BubbleAction({ icon, label, color, disabled, onPress }: BubbleActionProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={spacing.xs}
      style={[layout.row, styles.action]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} size={18} />
      <Text variant="action" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 36 },
  label: { flexShrink: 1 },
});
