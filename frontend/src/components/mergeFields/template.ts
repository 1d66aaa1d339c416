/** Converts between stored text, `Hi {{firstName|there}}`, and displayed text, `Hi {First name}`. */
import type { Insertion } from '../richText/types';

/** The server's MERGE_FIELD is equivalent. */
const STORED_TOKEN = /\{\{\s*([\w.]+)\s*(?:\|([^{}<>]*))?\}\}/g;
const DISPLAYED_TOKEN = /\{[^{}]*\}/g;
const DISPLAYED_KEY_TOKEN = /^\{(.+): ([\w.]+)\}$/;
const HTML_TAG = /<[^>]*>/g;

export interface MergeField {
  name: string;
  label: string;
  /** The fallback of a newly inserted token. */
  defaultFallback?: string;
  /** `name` is a prefix that any key can follow. `{{data.item}}` is displayed as `{Data: item}`. */
  isPrefix?: boolean;
}

interface MergeToken {
  name: string;
  fallback: string;
  storedText: string;
  displayedText: string;
}

export interface Template {
  displayedText: string;
  /** The distinct tokens in the text. A token whose name has no field is displayed as stored. */
  tokens: MergeToken[];
  insertions: Insertion[];
  /** Converts `displayedText`, or an edit of it, to the stored format. */
  serializeText(editedText: string): string;
  /** Returns the stored text with `fallback` in each occurrence of `token`. */
  replaceFallback(token: MergeToken, fallback: string): string;
  /** Returns the first displayed text in braces that is not a token, such as a misspelled label. */
  findInvalidToken(): string | undefined;
}

function findField(fields: MergeField[], name: string): MergeField | undefined {
  const field = fields.find((each) =>
    each.isPrefix ? name.startsWith(each.name) && name !== each.name : name === each.name,
  );
  return field?.isPrefix
    ? { name, label: formatKeyLabel(field, name.slice(field.name.length)) }
    : field;
}

export function formatKeyLabel(prefixField: MergeField, key: string): string {
  return `${prefixField.label}: ${key}`;
}

export function parseTemplate(text: string, fields: MergeField[], isHtml = false): Template {
  const escapeText = (plain: string) => (isHtml ? plain.replace(/&/g, '&amp;') : plain);
  const unescapeText = (markup: string) =>
    isHtml
      ? markup
          .replace(HTML_TAG, '')
          .replace(/&nbsp;/g, ' ')
          .replace(/&amp;/g, '&')
      : markup;
  const literalText = unescapeText(text.replace(STORED_TOKEN, ' '));
  const allTokens: MergeToken[] = [];

  function formatToken(name: string, fallback: string): string {
    const validFallback = escapeText(fallback.replace(/[{}<>]/g, ''));
    return validFallback ? `{{${name}|${validFallback}}}` : `{{${name}}}`;
  }

  /** A label that another token or the literal text already has gets a number, so none is ambiguous. */
  function addToken({ name, label }: MergeField, fallback: string, storedText: string): MergeToken {
    const validLabel = label.replace(/[{}<>"]/g, '');
    const isUsed = (candidate: string) =>
      literalText.includes(candidate) || allTokens.some((each) => each.displayedText === candidate);
    let displayedText = `{${validLabel}}`;
    for (let number = 2; isUsed(displayedText); number++) {
      displayedText = `{${validLabel} ${number}}`;
    }
    const token = { name, fallback, storedText, displayedText };
    allTokens.push(token);
    return token;
  }

  /** Converts a prefix field whose key the user typed, unless `text` has it as literal text. */
  function serializeTypedKey(typedText: string): string {
    const [, label, key] = DISPLAYED_KEY_TOKEN.exec(typedText) ?? [];
    const field = fields.find((each) => each.isPrefix && each.label === label);
    return field && !literalText.includes(typedText)
      ? formatToken(field.name + key, '')
      : typedText;
  }

  const displayedText = text.replace(STORED_TOKEN, (storedText, name: string, fallback = '') => {
    const field = findField(fields, name);
    if (!field) return storedText;
    const token =
      allTokens.find((each) => each.storedText === storedText) ??
      addToken(field, unescapeText(fallback), storedText);
    return escapeText(token.displayedText);
  });
  const tokens = [...allTokens];
  const insertions = fields
    .filter(({ isPrefix }) => !isPrefix)
    .map((field) => {
      const { name, label, defaultFallback = '' } = field;
      const token =
        tokens.find((each) => each.name === name) ??
        addToken(field, defaultFallback, formatToken(name, defaultFallback));
      return { label, text: token.displayedText };
    });

  return {
    displayedText,
    tokens,
    insertions,
    serializeText: (editedText) =>
      editedText.replace(DISPLAYED_TOKEN, (match) => {
        const token = allTokens.find((each) => each.displayedText === unescapeText(match));
        // The tags of a partly formatted token move after it, and so stay balanced.
        const tags = (isHtml && match.match(HTML_TAG)) || [];
        return token ? token.storedText + tags.join('') : serializeTypedKey(match);
      }),
    replaceFallback: ({ name, storedText }, fallback) =>
      text.split(storedText).join(formatToken(name, fallback)),
    findInvalidToken: () => /\{[^{}\n]{0,30}\}?/.exec(literalText)?.[0],
  };
}

/** Counts the code points that the tokens take in the stored `text`. */
export function countTokenCharacters(text: string): number {
  return [...(text.match(STORED_TOKEN) ?? []).join('')].length;
}

/** Replaces each token with an ellipsis, for a label that has no access to the fields. */
export function elideMergeFields(text: string): string {
  return text.replace(STORED_TOKEN, '…');
}

export function labelMergeFields(text: string, fields: MergeField[], isHtml = false): string {
  return parseTemplate(text, fields, isHtml).displayedText;
}
