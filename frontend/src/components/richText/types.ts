import type { Ref } from 'react';

export type TextFormat = 'bold' | 'italic' | 'underline' | 'heading' | 'bulletList' | 'orderedList';

/** What applies at the cursor. */
export interface SelectionState {
  formats: Partial<Record<TextFormat, boolean>>;
  linkUrl?: string;
}

export interface RichTextCommands {
  toggleFormat(format: TextFormat): void;
  /** Links the selection, or inserts `url` when nothing is selected. '' removes the link. */
  setLink(url: string): void;
  insertText(text: string): void;
}

/** The editing surface, which fills its parent and takes the focus when it mounts. */
export interface RichTextEditorProps {
  ref: Ref<RichTextCommands>;
  label: string;
  initialHtml: string;
  onChange(html: string): void;
  onSelectionChange(state: SelectionState): void;
}

/** Text that a chip inserts at the cursor, such as a merge field. */
export interface Insertion {
  label: string;
  text: string;
}
