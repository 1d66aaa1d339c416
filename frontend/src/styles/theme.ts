import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { darkPalette, lightPalette, type Palette, radius } from './tokens';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: Theme;
}

function createTheme(base: MD3Theme, navigationBase: Theme, palette: Palette): AppTheme {
  const { tones, raisedSurface } = palette;
  return {
    ...base,
    palette,
    roundness: radius.field / 3,
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.selected,
      onPrimaryContainer: tones.info.text,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: tones.info.fill,
      onSecondaryContainer: tones.info.text,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.selected,
      onTertiaryContainer: tones.info.text,
      error: tones.error.text,
      errorContainer: tones.error.fill,
      onErrorContainer: tones.error.text,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: palette.snackbar,
      inverseOnSurface: palette.onSnackbar,
      inversePrimary: palette.snackbarAction,
      backdrop: `${palette.scrim}80`,
      elevation: {
        level0: 'transparent',
        level1: raisedSurface,
        level2: raisedSurface,
        level3: raisedSurface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
    navigation: {
      ...navigationBase,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.divider,
        notification: tones.error.text,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkPalette);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
