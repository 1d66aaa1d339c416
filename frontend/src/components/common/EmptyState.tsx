import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { usePalette } from '../../styles/theme';
import { radius, spacing, type Tone } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For a part of a screen, such as a tab or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps) {
  const { icon, tone = 'info', title, message, action, isCompact, children } = props;
  const backgroundColor = usePalette().tones[tone].fill;
  // In large text, the full-size icon would push the action off the screen.
  const size = useIsLargeText() || isCompact ? 64 : 120;
  return (
    <View style={[styles.container, !isCompact && styles.full]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} color={tone === 'info' ? 'primary' : tone} size={size / 2.1} />
      </View>
      <Text variant={isCompact ? 'heading' : 'title'} role="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text variant={isCompact ? 'secondary' : 'body'} color="secondary" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <Button variant={isCompact ? 'tonal' : 'filled'} {...action} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  full: { flexGrow: 1, justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.full,
  },
  action: { marginTop: spacing.md },
});
