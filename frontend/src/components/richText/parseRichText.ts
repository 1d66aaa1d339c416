/** Converts HTML that the server's allow-list has kept into a flat list of blocks. */
import { Parser } from 'htmlparser2';

const PARAGRAPH_TAGS = ['p', 'h1', 'h2', 'h3', 'h4', 'pre'] as const;
const MARK_TAGS = ['b', 'strong', 'i', 'em', 'u', 's', 'code'] as const;
const LIST_TAGS = ['ul', 'ol'];
const BLOCK_TAGS = [...PARAGRAPH_TAGS, ...LIST_TAGS, 'div', 'li', 'blockquote', 'hr', 'img'];

export type ParagraphTag = (typeof PARAGRAPH_TAGS)[number];
export type MarkTag = (typeof MARK_TAGS)[number];

export interface Span {
  text: string;
  marks: MarkTag[];
  href?: string;
}

interface Paragraph {
  type: 'paragraph';
  tag: ParagraphTag;
  spans: Span[];
}

type Content =
  Paragraph | { type: 'image'; src: string; alt: string; href?: string } | { type: 'rule' };

export type Block = Content & {
  listDepth: number;
  isQuoted: boolean;
  /** The bullet or number, on the first block of a list item. */
  marker: string;
};

interface OpenElement {
  name: string;
  attributes: Record<string, string>;
  itemCount: number;
}

function takeMarker(list: OpenElement | undefined): string {
  return list?.name === 'ol' ? `${Number(list.attributes.start ?? 1) + list.itemCount++}.` : '•';
}

export function parseRichText(html: string): Block[] {
  const blocks: Block[] = [];
  const openElements: OpenElement[] = [];
  let spans: Span[] | undefined;
  let marker = '';

  const listOpenElements = (names: readonly string[]) =>
    openElements.filter(({ name }) => names.includes(name));
  const getHref = () => listOpenElements(['a']).at(-1)?.attributes.href;
  const isOpen = (name: string) => listOpenElements([name]).length > 0;

  function appendBlock(content: Content): void {
    const listDepth = listOpenElements(LIST_TAGS).length;
    blocks.push({ ...content, listDepth, isQuoted: isOpen('blockquote'), marker });
    marker = '';
  }

  function appendSpan(text: string): void {
    if (!spans) {
      spans = [];
      const tag = (listOpenElements(PARAGRAPH_TAGS).at(-1)?.name ?? 'p') as ParagraphTag;
      appendBlock({ type: 'paragraph', tag, spans });
    }
    const marks = listOpenElements(MARK_TAGS).map(({ name }) => name as MarkTag);
    spans.push({ text, marks, href: getHref() });
  }

  function endParagraph(): void {
    const lastSpan = spans?.at(-1);
    if (lastSpan) lastSpan.text = lastSpan.text.replace(/[ \n]$/, '');
    spans = undefined;
  }

  function collapseWhitespace(text: string): string {
    const collapsed = text.replace(/[ \t\r\n]+/g, ' ');
    const isAfterWhitespace = /[ \n]$/.test(spans?.at(-1)?.text ?? ' ');
    return isAfterWhitespace ? collapsed.replace(/^ /, '') : collapsed;
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      const { src, alt = '' } = attributes;
      if (BLOCK_TAGS.includes(name)) endParagraph();
      if (name === 'li') marker = takeMarker(listOpenElements(LIST_TAGS).at(-1));
      if (name === 'br') appendSpan('\n');
      if (name === 'hr') appendBlock({ type: 'rule' });
      if (name === 'img' && src) appendBlock({ type: 'image', src, alt, href: getHref() });
      if (name === 'img' && !src && alt) appendSpan(alt);
      openElements.push({ name, attributes, itemCount: 0 });
    },
    ontext(data) {
      const text = isOpen('pre') ? data : collapseWhitespace(data);
      if (text) appendSpan(text);
    },
    onclosetag(name) {
      if (name === 'li' && marker) appendSpan('');
      if (BLOCK_TAGS.includes(name)) endParagraph();
      openElements.pop();
    },
  });
  parser.end(html);
  return blocks;
}
