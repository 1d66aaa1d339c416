/** Converts between stored text, `Hi {{firstName|there}}`, and displayed text, `Hi {First name}`. */
import type { Insertion } from '../richText/types';

/** The server's MERGE_FIELD is equivalent. */
const STORED_TOKEN = /\{\{\s*([\w.]+)\s*(?:\|([^{}<>]*))?\}\}/g;
const DISPLAYED_TOKEN = /\{[^{}]*\}/g;
const HTML_TAG = /<[^>]*>/g;

export interface MergeField {
  name: string;
  label: string;
  /** The fallback of a newly inserted token. */
  defaultFallback?: string;
}

export interface MergeToken {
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

  const displayedText = text.replace(STORED_TOKEN, (storedText, name: string, fallback = '') => {
    const field = fields.find((each) => each.name === name);
    if (!field) return storedText;
    const token =
      allTokens.find((each) => each.storedText === storedText) ??
      addToken(field, unescapeText(fallback), storedText);
    return escapeText(token.displayedText);
  });
  const tokens = [...allTokens];
  const insertions = fields.map((field) => {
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
        return token ? token.storedText + tags.join('') : match;
      }),
    replaceFallback: ({ name, storedText }, fallback) =>
      text.split(storedText).join(formatToken(name, fallback)),
    findInvalidToken: () => /\{[^{}\n]{0,30}\}?/.exec(literalText)?.[0],
  };
}

/** Replaces each token with an ellipsis, for a label that has no access to the fields. */
export function elideMergeFields(text: string): string {
  return text.replace(STORED_TOKEN, '…');
}

export function labelMergeFields(text: string, fields: MergeField[], isHtml = false): string {
  return parseTemplate(text, fields, isHtml).displayedText;
}
