/** The length and segment count of an SMS. */

export const MAX_SMS_LENGTH = 480;

const GSM_EXTENDED_CHARACTERS = new Set('\f^{}\\[~]|€');
const GSM_CHARACTERS = new Set([
  ...'@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?',
  ...'¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
  ...GSM_EXTENDED_CHARACTERS,
]);
const SEGMENT_CAPACITIES = {
  gsm7: { single: 160, multipart: 153 },
  ucs2: { single: 70, multipart: 67 },
};

export interface SmsLength {
  /** Unicode code points, which MAX_SMS_LENGTH limits. */
  characterCount: number;
  encoding: keyof typeof SEGMENT_CAPACITIES;
  /** Septets in GSM-7, and UTF-16 code units in UCS-2. */
  unitCount: number;
  segmentCount: number;
}

/** Counts segments, never splitting a two-unit character between two of them. */
function countMultipartSegments(unitWidths: number[], capacity: number): number {
  let segmentCount = 1;
  let usedUnits = 0;
  for (const width of unitWidths) {
    if (usedUnits + width > capacity) {
      segmentCount += 1;
      usedUnits = 0;
    }
    usedUnits += width;
  }
  return segmentCount;
}

export function measureSms(text: string): SmsLength {
  const characters = [...text];
  const encoding = characters.every((each) => GSM_CHARACTERS.has(each)) ? 'gsm7' : 'ucs2';
  const unitWidths = characters.map((each) =>
    encoding === 'gsm7' && GSM_EXTENDED_CHARACTERS.has(each) ? 2 : each.length,
  );
  const unitCount = unitWidths.reduce((sum, width) => sum + width, 0);
  const { single, multipart } = SEGMENT_CAPACITIES[encoding];
  const segmentCount =
    unitCount > single ? countMultipartSegments(unitWidths, multipart) : Math.min(1, unitCount);
  return { characterCount: characters.length, encoding, unitCount, segmentCount };
}
