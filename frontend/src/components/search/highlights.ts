import { foldText } from '../../utils/text';

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the occurrences of the words of `query`, ignoring case and accents. */
export function splitMatches(text: string, query: string): TextPart[] {
  const characters = [...text];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of foldText(query).split(/\s+/).filter(Boolean)) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      isMatched.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + 1);
    }
  }
  const parts: TextPart[] = [];
  let foldedEnd = 0;
  characters.forEach((character, index) => {
    // A combining accent folds to nothing, and so stays with the preceding letter.
    foldedEnd += foldedCharacters[index]?.length ?? 0;
    const isMatch = isMatched[foldedEnd - 1] ?? false;
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += character;
    else parts.push({ text: character, isMatch });
  });
  return parts;
}
