import type { TranscriptSegment } from '../services/generated/api';
import { foldText } from './text';

/** A paragraph ends at the first sentence end after 200 characters, or at a space after 500. */
const PARAGRAPH_PATTERN = /\S[^]{200,500}?[.!?。](?=\s|$)|\S[^]{500}\S{0,50}|\S[^]*/g;

export interface Paragraph {
  id: string;
  text: string;
  /** Where its segment starts. Only the first paragraph of a segment has it. */
  startSeconds?: number;
}

export function splitParagraphs(segments: TranscriptSegment[]): Paragraph[] {
  return segments.flatMap(({ startSeconds, text }) =>
    (text.match(PARAGRAPH_PATTERN) ?? []).map((paragraph, index) => ({
      id: `${startSeconds}:${index}`,
      text: paragraph.trim(),
      startSeconds: index === 0 ? startSeconds : undefined,
    })),
  );
}

/** Splits `text` so that every odd element is a match of `query`, ignoring case and accents. */
export function splitMatches(text: string, query: string): string[] {
  const foldedQuery = foldText(query.trim());
  if (!foldedQuery) return [text];
  // Folding can change a character's length, so each folded index maps to its source index.
  const foldedCharacters = text.split('').map(foldText);
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  let foldedIndex = 0;
  const takePiece = (length: number) =>
    text.slice(sourceIndexes[foldedIndex] ?? text.length, sourceIndexes[(foldedIndex += length)]);
  return foldedCharacters
    .join('')
    .split(foldedQuery)
    .flatMap((piece, index) =>
      index === 0
        ? [takePiece(piece.length)]
        : [takePiece(foldedQuery.length), takePiece(piece.length)],
    );
}
