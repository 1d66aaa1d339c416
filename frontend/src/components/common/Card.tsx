import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface CardProps {
  children: ReactNode;
  /** `rows` puts a divider between children. `padded` insets and spaces them. */
  variant?: 'rows' | 'padded' | 'plain';
  /** For a card on a sheet, whose color it shares. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'rows', isOutlined, style }: CardProps) {
  const { surface, cardShadow, divider } = usePalette();
  const colors = isOutlined
    ? { borderWidth: 1, borderColor: divider }
    : { backgroundColor: surface, boxShadow: cardShadow };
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
