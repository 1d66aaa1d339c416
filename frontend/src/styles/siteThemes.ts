/** Approximations of the server's site themes, for the thumbnails that the app draws. */
import { Platform, type TextStyle } from 'react-native';

import type { Site } from '../services/generated/api';

export const DEFAULT_SITE_COLOR = '#1565C0';
export const ON_SITE_COLOR = '#FFFFFF';
export const SITE_ACCENT = '#FFC65C';

interface SiteThemeStyle {
  background: string;
  /** Whether the site's color tints the background. */
  isTinted: boolean;
  text: string;
  radius: number;
  isCentered: boolean;
  heading: TextStyle;
}

export const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });

export const SITE_THEME_STYLES: Record<Site['theme'], SiteThemeStyle> = {
  modern: {
    background: '#FFFFFF',
    isTinted: false,
    text: '#141B24',
    radius: 5,
    isCentered: false,
    heading: { fontWeight: '700' },
  },
  editorial: {
    background: '#FAF7F1',
    isTinted: false,
    text: '#211D18',
    radius: 0,
    isCentered: false,
    heading: { fontWeight: '400', fontFamily: SERIF_FONT },
  },
  bold: {
    background: '#0C0D10',
    isTinted: false,
    text: '#F6F7F9',
    radius: 1,
    isCentered: false,
    heading: { fontWeight: '900' },
  },
  friendly: {
    background: '#FFFFFF',
    isTinted: true,
    text: '#241433',
    radius: 12,
    isCentered: true,
    heading: { fontWeight: '700' },
  },
};
