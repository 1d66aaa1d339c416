const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';
/** Hebrew and Arabic letters, and the mark with which Intl starts an Arabic amount. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f]/;
/** A URL, an email address, a phone number, or a currency symbol such as US$. */
const LEFT_TO_RIGHT_TOKEN =
  /https?:\/\/[!-~]+|[\w.%+-]{1,64}@[\w.-]*\w|[+(]\d[\d ()\u00a0-]{5,20}\d|[A-Z]{1,3}[$£¥]/g;

/** A merge field's label, or an isolated one, is in the app's language and not the text's. */
const LABEL = /\{[^{}]*\}|\u2067[^\u2069]*\u2069/g;

export interface DirectedText {
  text: string;
  direction: 'ltr' | 'rtl';
}

/** Keeps a `label` before a user's text from setting the direction, and so the truncated end. */
export function isolateLabel(label: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(label) ? RIGHT_TO_LEFT_ISOLATE + label + POP_ISOLATE : label;
}

/** Keeps the leading number of a Latin `detail`, such as "42 KB", on the left of its words. */
function isolateLatinDetail(detail: string): string {
  const isAffected = /^\d.*[a-z]/i.test(detail) && !RIGHT_TO_LEFT_CHARACTER.test(detail);
  return isAffected ? LEFT_TO_RIGHT_ISOLATE + detail + POP_ISOLATE : detail;
}

/**
 * Prepares `text` for display in a right-to-left layout. Without a right-to-left character it stays
 * left-to-right. Otherwise it is right-to-left even if it starts with a Latin name, and each token
 * that the Unicode bidirectional algorithm would reorder is isolated.
 */
export function resolveTextDirection(text: string): DirectedText {
  const firstIndex = text.search(RIGHT_TO_LEFT_CHARACTER);
  if (!RIGHT_TO_LEFT_CHARACTER.test(text.replace(LABEL, ''))) return { text, direction: 'ltr' };
  // Android ignores `writingDirection` and takes the direction of the first letter.
  const mark = /[a-z]/i.test(text.slice(0, firstIndex)) ? RIGHT_TO_LEFT_MARK : '';
  const isolated = text.replace(LEFT_TO_RIGHT_TOKEN, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`);
  const details = isolated.split(' · ').map(isolateLatinDetail);
  // Without a mark at each separator, a number would join the Latin detail before it.
  return { text: mark + details.join(`${RIGHT_TO_LEFT_MARK} · `), direction: 'rtl' };
}
