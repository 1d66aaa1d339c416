import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_FONT_SCALE, spacing } from '../../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  description?: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {action && (
          <Touchable hitSlop={14} onPress={() => action.onPress()}>
            <Text variant="action" color="primary" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {description && (
        <Text variant="secondary" style={styles.description}>
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  description: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
