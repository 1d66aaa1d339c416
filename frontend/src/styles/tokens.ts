export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 8, field: 12, card: 16, sheet: 28, full: 999 } as const;
export const TOUCH_TARGET = 48;
/** The largest font scale of running text. */
export const MAX_FONT_SCALE = 2;
/** The largest font scale of titles and controls. Paper's text input has the same limit. */
export const CONTROL_FONT_SCALE = 1.5;
/** The largest font scale on the app bar, which stays on screen while the content scrolls. */
export const APP_BAR_FONT_SCALE = 1.2;
/** The largest font scale of a field's label, which must fit the notch of its outline. */
export const FIELD_LABEL_FONT_SCALE = 1.2;
export const MOTION_DURATION_MS = 200;
/** Bottom padding that keeps the last row of a list clear of the floating button. */
export const FAB_CLEARANCE = 96;

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'violet' | 'teal' | 'neutral';

export const lightPalette = {
  appBar: '#1565C0',
  onAppBar: '#FFFFFF',
  onAppBarSecondary: '#E3F2FD',
  appBarControl: '#FFFFFF29',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  selected: '#D3E7FB',
  background: '#F4F6F9',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  sunkenSurface: '#E9EDF2',
  text: '#17202A',
  secondaryText: '#5A6572',
  divider: '#E3E8EE',
  outline: '#8995A3',
  chipOutline: '#C3CBD5',
  pressed: '#17202A14',
  scrim: '#000000',
  snackbar: '#263238',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#90CAF9',
  cardShadow: '0 1px 2px #17202A1A',
  floatingShadow: '0 4px 12px #17202A40',
  tones: {
    info: { text: '#0D47A1', fill: '#E3F2FD' },
    success: { text: '#1B5E20', fill: '#E3F4E4' },
    warning: { text: '#8A4B00', fill: '#FFF0D9' },
    error: { text: '#B71C1C', fill: '#FFE9EA' },
    violet: { text: '#4527A0', fill: '#EDE7F6' },
    teal: { text: '#00594F', fill: '#DDF3F0' },
    neutral: { text: '#4D5865', fill: '#EBEFF4' },
  } satisfies Record<Tone, { text: string; fill: string }>,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  appBar: '#14263C',
  onAppBar: '#FFFFFF',
  onAppBarSecondary: '#BBDEFB',
  appBarControl: '#FFFFFF1F',
  primary: '#90CAF9',
  onPrimary: '#062A52',
  selected: '#17344F',
  background: '#121212',
  surface: '#1E1E1E',
  raisedSurface: '#26282B',
  sunkenSurface: '#0A0B0C',
  text: '#ECEFF3',
  secondaryText: '#A6B0BB',
  divider: '#2F3338',
  outline: '#77818C',
  chipOutline: '#454B53',
  pressed: '#FFFFFF1A',
  scrim: '#000000',
  snackbar: '#37424A',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#90CAF9',
  cardShadow: '0 1px 2px #00000066',
  floatingShadow: '0 4px 12px #00000099',
  tones: {
    info: { text: '#BBDEFB', fill: '#17344F' },
    success: { text: '#A5D6A7', fill: '#1C3620' },
    warning: { text: '#FFCC80', fill: '#40300F' },
    error: { text: '#F5A3A0', fill: '#4A1C1C' },
    violet: { text: '#D1C4E9', fill: '#31285A' },
    teal: { text: '#8FD8CF', fill: '#123A36' },
    neutral: { text: '#B8C1CB', fill: '#2F3338' },
  },
};

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '500' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  action: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;
