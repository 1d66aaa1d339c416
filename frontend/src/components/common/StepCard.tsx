import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { radius, spacing, type Tone } from '../../styles/tokens';
import { Card } from './Card';
import { ErrorText } from './ErrorText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepCardProps {
  icon: IconName;
  tone: Tone;
  /** The kind of step, above the title. */
  label: string;
  title: string;
  description?: string;
  /** Replaces the description. */
  error?: string;
  /** A control beside the press area, such as an ItemMenuButton. */
  menu?: ReactNode;
  /** Content under the summary, such as the step's fields. */
  children?: ReactNode;
  onPress?(): void;
}

/** One card of a vertical editor. Put a StepConnector between cards. */
export function StepCard(props: StepCardProps) {
  const { icon, tone, label, title, description, error, menu, children, onPress } = props;
  const summary = (
    <>
      <IconTile icon={error ? 'alert-circle' : icon} tone={error ? 'error' : tone} />
      <View style={layout.fill}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text numberOfLines={onPress && 2}>{title}</Text>
        {error ? (
          <ErrorText message={error} />
        ) : description ? (
          <Text variant="secondary" numberOfLines={onPress && 1}>
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <Card variant="plain">
      <View style={styles.header}>
        {onPress ? (
          <Touchable style={styles.summary} onPress={() => onPress()}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {menu}
      </View>
      {children && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingStart: spacing.lg,
    borderRadius: radius.card,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
