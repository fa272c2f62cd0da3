import { DIGIT_RANGES, INVISIBLE_MARK_RANGES } from './characters';

const DIGIT = `[${DIGIT_RANGES}]`;
const MARKS = `[${INVISIBLE_MARK_RANGES}]{0,3}`;
const SPACE = '[ \u00a0\u202f]';
const WORDS = `[^${DIGIT_RANGES}\\n]{0,24}?`;
const DATE_SEPARATOR = `${MARKS}[./-]${SPACE}?`;
const DATE = `${DIGIT}{1,4}${DATE_SEPARATOR}${DIGIT}{1,2}${DATE_SEPARATOR}${DIGIT}{1,4}(?!${DIGIT})\\.?`;
const CLOCK = `${DIGIT}{1,2}(?:[:.]|${SPACE}h${SPACE})${DIGIT}{2}`;
const SECONDS = `(?:[:.]|${SPACE}min${SPACE})${DIGIT}{2}`;

interface LayoutTraits {
  hasBrackets: boolean;
  hasSeconds: boolean;
  isDateFirst: boolean;
}

export interface HeaderLayout extends LayoutTraits {
  /** A sticky pattern whose groups hold the date, the time up to its minute, and the rest of it. */
  pattern: RegExp;
  groups: { date: number; clock: number; suffix: number };
}

function buildLayout(traits: LayoutTraits): HeaderLayout {
  const { hasBrackets, hasSeconds, isDateFirst } = traits;
  const time = `(${WORDS}${CLOCK})${hasSeconds ? SECONDS : ''}(${WORDS})`;
  const timestamp = isDateFirst ? `(${DATE})${time}` : `${time}(${DATE})`;
  const header = hasBrackets ? `\\[${MARKS}${timestamp}\\]` : `${timestamp}${SPACE}[-–]`;
  return {
    ...traits,
    pattern: new RegExp(`${MARKS}${header}(?:${SPACE}|(?=[\\r\\n]|$))`, 'y'),
    groups: isDateFirst ? { date: 1, clock: 2, suffix: 3 } : { clock: 1, suffix: 2, date: 3 },
  };
}

export const HEADER_LAYOUTS = [
  { hasBrackets: false, hasSeconds: false, isDateFirst: true }, // 2/4/26, 10:35 PM -
  { hasBrackets: false, hasSeconds: true, isDateFirst: true }, // 2/4/26, 10:35:10 PM -
  { hasBrackets: false, hasSeconds: false, isDateFirst: false }, // 22:35, 04/02/2026 -
  { hasBrackets: true, hasSeconds: true, isDateFirst: true }, // [04.02.26, 22:35:10]
  { hasBrackets: true, hasSeconds: false, isDateFirst: true }, // [02/04/26 22:35]
  { hasBrackets: true, hasSeconds: true, isDateFirst: false }, // [22:35:10 4/2/26]
  { hasBrackets: true, hasSeconds: false, isDateFirst: false }, // [22:35, 04/02/2026]
].map(buildLayout);
