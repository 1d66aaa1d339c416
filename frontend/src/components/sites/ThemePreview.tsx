import { StyleSheet, Text, View } from 'react-native';

import type { Site } from '../../services/generated/api';
import { SERIF_FONT, SITE_ACCENT, SITE_THEME_STYLES } from '../../styles/siteThemes';
import { radius } from '../../styles/tokens';

const TINT_ALPHA = '14';
const SOFT_ALPHA = '38';

export interface ThemePreviewProps extends Pick<Site, 'theme' | 'color'> {
  font?: Site['font'];
  headline: string;
}

/** A thumbnail of a page's top in a theme. It is decorative, and hidden from screen readers. */
export function ThemePreview({ theme, color, font = 'theme', headline }: ThemePreviewProps) {
  const themeStyle = SITE_THEME_STYLES[theme];
  const isStacked = themeStyle.isCentered || theme === 'bold';
  const fill = { backgroundColor: color, borderRadius: themeStyle.radius };
  const line = [styles.line, { backgroundColor: themeStyle.text }];
  const fontStyle = font !== 'theme' && { fontFamily: font === 'serif' ? SERIF_FONT : undefined };
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: themeStyle.background }]}>
      <View style={[styles.page, themeStyle.isTinted && { backgroundColor: color + TINT_ALPHA }]}>
        <View style={styles.header}>
          <View style={[styles.logo, fill]} />
          <View style={line} />
        </View>
        <View style={[styles.hero, isStacked && styles.stackedHero]}>
          <View
            style={[
              styles.intro,
              !isStacked && styles.column,
              themeStyle.isCentered && styles.centered,
            ]}
          >
            <Text
              allowFontScaling={false}
              numberOfLines={isStacked ? 2 : 4}
              style={[
                styles.headline,
                themeStyle.heading,
                fontStyle,
                { color: themeStyle.text },
                themeStyle.isCentered && styles.centeredText,
              ]}
            >
              {headline}
            </Text>
            <View style={[styles.button, fill]} />
          </View>
          <View
            style={[
              styles.picture,
              { backgroundColor: color + SOFT_ALPHA },
              theme === 'editorial' ? styles.arch : { borderRadius: themeStyle.radius },
            ]}
          >
            <View style={[styles.sun, { backgroundColor: SITE_ACCENT }]} />
            <View style={[styles.hill, { backgroundColor: color }]} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 124, borderRadius: radius.chip, overflow: 'hidden' },
  page: { flex: 1, gap: 8, padding: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  logo: { width: 8, height: 8 },
  line: { width: 28, height: 3, opacity: 0.5 },
  hero: { flex: 1, flexDirection: 'row', gap: 6 },
  stackedHero: { flexDirection: 'column' },
  intro: { gap: 5, justifyContent: 'center' },
  column: { flex: 2 },
  centered: { alignItems: 'center' },
  headline: { fontSize: 11, lineHeight: 13 },
  centeredText: { textAlign: 'center' },
  button: { width: 34, height: 9 },
  picture: { flex: 1, overflow: 'hidden' },
  arch: { borderTopStartRadius: 28, borderTopEndRadius: 28 },
  sun: { position: 'absolute', top: '18%', end: '22%', width: 14, height: 14, borderRadius: 7 },
  hill: { position: 'absolute', top: '55%', start: -16, width: 84, height: 84, borderRadius: 42 },
});
