import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { type MergeField, parseTemplate } from '../mergeFields/template';
import { FormatToolbar } from './FormatToolbar';
import { InsertionChips } from './InsertionChips';
import { LinkEditor } from './LinkEditor';
import type { RichTextCommands, SelectionState } from './types';

interface EditorPanelProps {
  label: string;
  html: string;
  mergeFields: MergeField[];
  onChange(html: string): void;
  onDone(): void;
}

export function EditorPanel({ label, html, mergeFields, onChange, onDone }: EditorPanelProps) {
  const { t } = useTranslation();
  const borderColor = usePalette().divider;
  const [Editor] = useState(useServices().getRichTextEditor);
  // The editor keeps its own text, so the labels must not be renumbered while it is open.
  const [template] = useState(() => parseTemplate(html, mergeFields, true));
  const [selection, setSelection] = useState<SelectionState>({ formats: {} });
  const [isEditingLink, setIsEditingLink] = useState(false);
  const editor = useRef<RichTextCommands>(null);
  return (
    <>
      {isEditingLink ? (
        <LinkEditor
          initialUrl={selection.linkUrl ?? ''}
          onSubmit={(url) => {
            setIsEditingLink(false);
            editor.current?.setLink(url);
          }}
        />
      ) : (
        <FormatToolbar
          selection={selection}
          onToggleFormat={(format) => editor.current?.toggleFormat(format)}
          onEditLink={() => setIsEditingLink(true)}
        />
      )}
      <View style={[styles.surface, { borderColor }]}>
        <Editor
          ref={editor}
          label={label}
          initialHtml={template.displayedText}
          onChange={(editedHtml) => onChange(template.serializeText(editedHtml))}
          onSelectionChange={setSelection}
        />
      </View>
      <View style={[layout.row, styles.footer]}>
        <View style={layout.fill}>
          <InsertionChips
            insertions={template.insertions}
            contentStyle={styles.chips}
            onInsert={(text) => editor.current?.insertText(text)}
          />
        </View>
        <Button label={t('common.done')} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, marginTop: spacing.xs, borderTopWidth: 1, borderBottomWidth: 1 },
  footer: { paddingTop: spacing.sm, paddingEnd: spacing.lg },
  chips: { paddingStart: spacing.lg },
});
