/** The zero of the Latin, Arabic, Persian, Devanagari, Bengali, Thai and Burmese digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** These two go between the brackets of a regular expression's character class. */
export const DIGIT_RANGES = ZERO_CODE_POINTS.map(
  zero => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`,
).join('');
export const INVISIBLE_MARK_RANGES = '\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff';

const INVISIBLE_MARK_PATTERN = new RegExp(`[${INVISIBLE_MARK_RANGES}]`, 'g');

/** Removes direction marks, and replaces U+00A0, U+202F and other spaces with U+0020. */
export function normalizeSpacing(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Every character of `digits` must be in DIGIT_RANGES. */
export function parseDigits(digits: string): number {
  let value = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const codePoint = digits.charCodeAt(index);
    const zero = ZERO_CODE_POINTS.find(candidate => codePoint <= candidate + 9) ?? NaN;
    value = value * 10 + codePoint - zero;
  }
  return value;
}
