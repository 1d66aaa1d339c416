import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** `rows` scrolls edge to edge, `padded` scrolls with margins, `list` holds a full-height list. */
  variant?: 'rows' | 'padded' | 'list';
  children: ReactNode;
  onClose(): void;
}

function SheetContent({ title, variant = 'rows', children, onClose }: SheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const frame = {
    backgroundColor: palette.surface,
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.sm,
  };
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, frame, variant === 'list' && layout.fill]}
    >
      <View style={[styles.header, variant === 'rows' && styles.rowsHeader]}>
        <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {variant === 'list' ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={variant === 'padded' ? layout.content : styles.rows}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

/** A bottom sheet that stays above the keyboard. Its children mount only while it is open. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay
      isVisible={props.isVisible}
      motion="slide"
      style={styles.modal}
      onClose={props.onClose}
    >
      <SheetContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingStart: spacing.lg,
  },
  rowsHeader: { paddingStart: spacing.xl },
  title: { flex: 1, fontSize: 20, paddingVertical: spacing.sm },
  rows: { paddingHorizontal: spacing.sm },
});
