import { useMemo } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextStyle, View } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing, typography } from '../../styles/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import {
  type Block,
  type MarkTag,
  type ParagraphTag,
  parseRichText,
  type Span,
} from './parseRichText';
import { RichTextImage } from './RichTextImage';

const OPENABLE_URL = /^(https?|mailto|tel):/i;
const MARKER_WIDTH = 24;
const MAX_INDENT_COUNT = 5;
const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

const TAG_STYLES: Record<ParagraphTag | MarkTag, TextStyle> = {
  p: {},
  h1: typography.title,
  h2: { ...typography.title, fontSize: 20 },
  h3: typography.heading,
  h4: typography.heading,
  pre: MONOSPACE,
  code: MONOSPACE,
  b: { fontWeight: '700' },
  strong: { fontWeight: '700' },
  i: { fontStyle: 'italic' },
  em: { fontStyle: 'italic' },
  u: { textDecorationLine: 'underline' },
  s: { textDecorationLine: 'line-through' },
};

function BlockContent({ block }: { block: Block }) {
  const palette = usePalette();
  const openUrl = useOpenUrl();
  const getLinkProps = (href = '') =>
    OPENABLE_URL.test(href) && { role: 'link' as const, onPress: () => openUrl(href) };

  function renderSpan({ text, marks, href }: Span, index: number) {
    const linkProps = getLinkProps(href);
    const linkStyle = linkProps && [TAG_STYLES.u, { color: palette.primary }];
    return (
      <NativeText
        key={index}
        {...linkProps}
        style={[linkStyle, marks.map((mark) => TAG_STYLES[mark])]}
      >
        {text}
      </NativeText>
    );
  }

  if (block.type === 'rule') {
    return <View style={[styles.rule, { backgroundColor: palette.divider }]} />;
  }
  if (block.type === 'image') {
    const image = <RichTextImage key={block.src} src={block.src} alt={block.alt} />;
    const linkProps = getLinkProps(block.href);
    return linkProps ? <Touchable {...linkProps}>{image}</Touchable> : image;
  }
  return (
    <Text role={block.tag.startsWith('h') ? 'heading' : undefined} style={TAG_STYLES[block.tag]}>
      {block.spans.map(renderSpan)}
    </Text>
  );
}

/** Shows HTML from a RichTextField, or other HTML that the server has sanitized. */
export function RichText({ html }: { html: string }) {
  const borderStartColor = usePalette().outline;
  const blocks = useMemo(() => parseRichText(html), [html]);
  return (
    <View>
      {blocks.map((block, index) => {
        const isListed = block.listDepth > 0;
        const marginStart = (Math.min(block.listDepth, MAX_INDENT_COUNT) - 1) * MARKER_WIDTH;
        return (
          <View
            key={index}
            style={[
              isListed ? styles.listItem : styles.block,
              block.isQuoted && [styles.quote, { borderStartColor }],
            ]}
          >
            {isListed && <Text style={[styles.marker, { marginStart }]}>{block.marker}</Text>}
            <View style={isListed && layout.fill}>
              <BlockContent block={block} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.xs },
  listItem: { flexDirection: 'row', paddingVertical: 2 },
  marker: { minWidth: MARKER_WIDTH, paddingHorizontal: spacing.xs },
  quote: { borderStartWidth: 3, paddingStart: spacing.md },
  rule: { height: 1, marginVertical: spacing.sm },
});
