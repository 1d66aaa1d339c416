import type { Insertion } from '../richText/types';

const MERGE_FIELD_PATTERN = /\{\{\s*([^|{}\s]+)[^{}]*\}\}/g;

/** Replaces each merge field in `text` that `fields` has with its label: "Hi [First name]". */
export function labelMergeFields(text: string, fields: Insertion[]): string {
  const labels = new Map(
    fields.map((field) => [field.text.replace(MERGE_FIELD_PATTERN, '$1'), `[${field.label}]`]),
  );
  return text.replace(MERGE_FIELD_PATTERN, (match, name: string) => labels.get(name) ?? match);
}
