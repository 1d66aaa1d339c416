import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomOffset } from '../../hooks/useBottomOffset';
import { useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppBar, type AppBarProps } from './AppBar';
import { Fab, type FabProps } from './Fab';
import { StatusBanners } from './StatusBanners';

export interface ScreenProps extends AppBarProps {
  children?: ReactNode;
  fab?: FabProps | false;
  /** A bar at the bottom that stays above the keyboard. Its children are laid out in a row. */
  footer?: ReactNode;
}

/** The frame of every workspace screen: app bar, status banners, content and safe areas. */
export function Screen({ children, fab, footer, ...appBarProps }: ScreenProps) {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomOffset = useBottomOffset();
  const footerStyle = {
    backgroundColor: palette.surface,
    borderTopColor: palette.divider,
    paddingBottom: spacing.md + bottomInset,
  };
  return (
    <View style={[layout.fill, { backgroundColor: palette.background }]}>
      <AppBar onBack={isTab ? undefined : () => navigation.goBack()} {...appBarProps} />
      <StatusBanners />
      <View style={[layout.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
        {fab && <Fab {...fab} />}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomOffset }}>
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
