import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../styles/theme';
import { APP_BAR_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { OverlayLayer } from '../common/OverlayLayer';
import { Text } from '../common/Text';
import { Logo } from './Logo';

/** Keeps the button under the focused field in view. */
const BUTTON_CLEARANCE = 88;

interface AuthLayoutProps {
  title?: string;
  message?: string;
  children: ReactNode;
}

/** The frame of the screens before a workspace is open. */
export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const panel = { backgroundColor: palette.background, paddingBottom: insets.bottom + spacing.xl };
  return (
    <View style={[styles.frame, { backgroundColor: palette.appBar, paddingTop: insets.top }]}>
      <OverlayLayer>
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={BUTTON_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.brand}>
            <Logo size={112} />
            <Text variant="display" color="onAppBar">
              {t('auth.productName')}
            </Text>
            <Text color="onAppBarSecondary" isCentered maxFontSizeMultiplier={APP_BAR_FONT_SCALE}>
              {t('auth.tagline')}
            </Text>
          </View>
          <View style={[styles.panel, panel]}>
            {title && (
              <View style={styles.heading}>
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {message && <Text color="secondary">{message}</Text>}
              </View>
            )}
            {children}
          </View>
        </KeyboardAwareScrollView>
      </OverlayLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  brand: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.xxl },
  panel: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  heading: { gap: spacing.xs },
});
