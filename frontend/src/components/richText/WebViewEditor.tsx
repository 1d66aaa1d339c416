import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  RichText,
  StrikeBridge,
  UnderlineBridge,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useMemo } from 'react';
import { I18nManager, useWindowDimensions } from 'react-native';

import { usePalette } from '../../styles/theme';
import { type Palette, spacing, typography } from '../../styles/tokens';
import type { RichTextEditorProps, TextFormat } from './types';

/** The formats that the server's allow-list keeps. */
const FORMAT_BRIDGES = [
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  StrikeBridge,
  UnderlineBridge,
];

function createStylesheet(palette: Palette, fontScale: number): string {
  return `
    html { -webkit-text-size-adjust: none; }
    body { background: ${palette.surface}; color: ${palette.text}; }
    .ProseMirror {
      box-sizing: border-box;
      direction: ${I18nManager.isRTL ? 'rtl' : 'ltr'};
      padding: ${spacing.xs}px ${spacing.lg}px;
      font: ${typography.body.fontSize * fontScale}px/1.4 system-ui, sans-serif;
      caret-color: ${palette.primary};
    }
    p, ul, ol, h2 { margin: ${spacing.sm}px 0; }
    p, h2 { unicode-bidi: plaintext; }
    li p { margin: 0; }
    h2 { font-size: 1.25em; font-weight: 500; }
    a { color: ${palette.primary}; }
  `;
}

export default function WebViewEditor(props: RichTextEditorProps) {
  const { ref, label, initialHtml, onChange, onSelectionChange } = props;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const appearance = useMemo(
    () => ({
      bridgeExtensions: [
        ...FORMAT_BRIDGES,
        CoreBridge.configureCSS(createStylesheet(palette, fontScale)),
      ],
      theme: { webview: { backgroundColor: palette.surface } },
    }),
    [palette, fontScale],
  );
  const editor = useEditorBridge({
    ...appearance,
    initialContent: initialHtml,
    autofocus: true,
    disableColorHighlight: true,
    onChange: () => void editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);

  useEffect(() => {
    const formats = {
      bold: state.isBoldActive,
      italic: state.isItalicActive,
      underline: state.isUnderlineActive,
      heading: Boolean(state.headingLevel),
      bulletList: state.isBulletListActive,
      orderedList: state.isOrderedListActive,
    };
    onSelectionChange({ formats, linkUrl: state.activeLink });
  }, [state, onSelectionChange]);

  /** The bridge has no insert command, so this calls the Tiptap editor on its own element. */
  function insertTextNode(text: string, marks: object[] = []): void {
    const node = JSON.stringify({ type: 'text', text, marks });
    editor.injectJS(
      `document.querySelector('.ProseMirror').editor.chain().focus().insertContent(${node}).run();`,
    );
  }

  const toggles: Record<TextFormat, () => void> = {
    bold: editor.toggleBold,
    italic: editor.toggleItalic,
    underline: editor.toggleUnderline,
    heading: () => editor.toggleHeading(2),
    bulletList: editor.toggleBulletList,
    orderedList: editor.toggleOrderedList,
  };
  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => toggles[format](),
    insertText: (text) => insertTextNode(text),
    setLink(href) {
      if (!href || state.canSetLink || state.isLinkActive) editor.setLink(href);
      else insertTextNode(href, [{ type: 'link', attrs: { href } }]);
    },
  }));

  // The stylesheet applies the system's text size, so Android must not apply it again.
  return <RichText editor={editor} accessibilityLabel={label} textZoom={100} />;
}
