import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface CardProps {
  children: ReactNode;
  /** `rows` puts a divider between children. `padded` insets and spaces them. */
  variant?: 'rows' | 'padded' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'rows', style }: CardProps) {
  const { surface, cardShadow } = usePalette();
  const colors = { backgroundColor: surface, boxShadow: cardShadow };
  return (
    <View style={[styles.card, colors, variant === 'padded' && styles.padded, style]}>
      {variant === 'rows'
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={(child as { key?: string }).key ?? index}>
              {index > 0 && <Divider bold />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: spacing.lg, gap: spacing.md },
});
