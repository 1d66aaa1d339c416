const PRINTABLE_ASCII = /^[ -~]*$/;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Removes case and accents, for search and sorting. The server's fold_text() is equivalent. */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  if (PRINTABLE_ASCII.test(unaccented)) return unaccented.toLowerCase();
  return unaccented
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøłđıς’]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function includesText(text: string, query: string): boolean {
  return foldText(text).includes(foldText(query.trim()));
}

/** Joins the non-empty parts of a row's second line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Adds zero-width spaces, so that a long email address wraps before its "@" or a dot. */
export function addBreakOpportunities(text: string): string {
  return text.replace(/\S+/g, (word) =>
    word.includes('@', 1) ? word.replace(/[@.](?=\w)/g, '\u200b$&') : word,
  );
}

/** Groups the digits of a North American number. Other numbers are shown as stored. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})\b/, '+1 $1 $2 $3');
}
