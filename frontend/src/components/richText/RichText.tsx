import { type MixedStyleRecord, RenderHTML } from '@native-html/render';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePalette } from '../../styles/theme';
import { type Palette, spacing, typography } from '../../styles/tokens';

/** The screen's margins and a card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;
const OPENABLE_URL = /^(https?|mailto|tel):/i;

function createTagStyles(palette: Palette): MixedStyleRecord {
  const block = { marginTop: spacing.xs, marginBottom: spacing.sm };
  return {
    // React Native swaps left and right in a right-to-left layout; RenderHTML has no start or end.
    body: { ...typography.body, color: palette.text, textAlign: 'left' },
    p: block,
    ul: block,
    ol: block,
    h1: { ...block, ...typography.title },
    h2: { ...block, ...typography.title, fontSize: 20 },
    h3: { ...block, ...typography.heading },
    h4: { ...block, ...typography.heading },
    a: { color: palette.primary, textDecorationColor: palette.primary },
    hr: { backgroundColor: palette.divider },
    blockquote: {
      ...block,
      marginHorizontal: 0,
      paddingHorizontal: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: palette.outline,
    },
  };
}

/** Shows HTML from a RichTextField. */
export function RichText({ html }: { html: string }) {
  const palette = usePalette();
  const openUrl = useOpenUrl();
  const { width } = useWindowDimensions();
  const tagsStyles = useMemo(() => createTagStyles(palette), [palette]);
  // RenderHTML renders its whole tree again when this object changes.
  const [renderersProps] = useState({
    a: { onPress: (_event: unknown, url: string) => OPENABLE_URL.test(url) && openUrl(url) },
  });
  // The editor wraps each list item's text in a paragraph, whose margins would displace the marker.
  const source = useMemo(
    () => ({ html: html.replace(/<li><p>(.*?)<\/p>/g, '<li><div>$1</div>') }),
    [html],
  );
  return (
    <RenderHTML
      source={source}
      contentWidth={width - HORIZONTAL_INSET}
      tagsStyles={tagsStyles}
      enableCSSInlineProcessing={false}
      renderersProps={renderersProps}
    />
  );
}
