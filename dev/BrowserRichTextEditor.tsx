import { useEffect, useImperativeHandle, useRef } from 'react';

import type { RichTextEditorProps, TextFormat } from '../frontend/src/components/richText/types';
import { usePalette } from '../frontend/src/styles/theme';

const COMMANDS = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  bulletList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};

const isHeading = () => document.queryCommandValue('formatBlock') === 'h2';

/** Stands in for the web view editor, which does not render in a browser. */
export function BrowserRichTextEditor(props: RichTextEditorProps) {
  const { ref, label, initialHtml, onChange, onSelectionChange } = props;
  const color = usePalette().text;
  const element = useRef<HTMLDivElement>(null);
  const savedRange = useRef<Range>(undefined);

  useEffect(() => {
    if (!element.current) return;
    element.current.innerHTML = initialHtml;
    element.current.focus({ preventScroll: true });
    document.execCommand('defaultParagraphSeparator', false, 'p');
  }, [initialHtml]);

  function saveSelection(): void {
    savedRange.current = getSelection()?.getRangeAt(0).cloneRange();
    const states = Object.entries(COMMANDS).map(([format, command]) => [
      format,
      document.queryCommandState(command),
    ]);
    onSelectionChange({ formats: { ...Object.fromEntries(states), heading: isHeading() } });
  }

  function runCommand(command: string, value?: string): void {
    element.current?.focus();
    if (savedRange.current) {
      getSelection()?.removeAllRanges();
      getSelection()?.addRange(savedRange.current);
    }
    document.execCommand(command, false, value);
    saveSelection();
  }

  useImperativeHandle(ref, () => ({
    toggleFormat: (format: TextFormat) =>
      format === 'heading'
        ? runCommand('formatBlock', isHeading() ? 'p' : 'h2')
        : runCommand(COMMANDS[format]),
    setLink: (url) => runCommand(url ? 'createLink' : 'unlink', url),
    insertText: (text) => runCommand('insertText', text),
  }));

  return (
    <div
      ref={element}
      contentEditable
      role="textbox"
      aria-label={label}
      style={{ flex: 1, padding: 16, overflow: 'auto', outline: 0, color, font: '16px/1.4 Roboto' }}
      onInput={(event) => {
        saveSelection();
        onChange(event.currentTarget.innerHTML);
      }}
      onSelect={saveSelection}
    />
  );
}
