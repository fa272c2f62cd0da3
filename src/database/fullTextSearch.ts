import { z } from 'zod';
import { TextSegment } from '../types/search';

// A control character, which users do not type, delimits each match.
const MATCH_DELIMITER = '\u0001';
const EXCERPT_TOKEN_COUNT = 12;

/**
 * Returns an FTS5 query that requires every word of `text` as a prefix. Each word is quoted, so
 * operators and punctuation are text. Without any word, the query matches nothing.
 */
export function buildMatchExpression(text: string): string {
  return text
    .replaceAll('\0', ' ')
    .trim()
    .split(/\s+/)
    .map(word => `"${word.replaceAll('"', '""')}"*`)
    .join(' ');
}

/** SQL for the whole column at `columnIndex` of an FTS5 `index`. Parse it with `segmentsColumn`. */
export function buildHighlightSql(index: string, columnIndex: number): string {
  return `highlight(${index}, ${columnIndex}, '${MATCH_DELIMITER}', '${MATCH_DELIMITER}')`;
}

/** Like `buildHighlightSql`, for the words around a match. -1 selects the best column. */
export function buildExcerptSql(index: string, columnIndex: number): string {
  return `snippet(${index}, ${columnIndex}, '${MATCH_DELIMITER}', '${MATCH_DELIMITER}', '…', ${EXCERPT_TOKEN_COUNT})`;
}

function splitMarkedText(markedText: string | null): TextSegment[] {
  const segments: TextSegment[] = [];
  markedText
    ?.replaceAll('\n', ' ')
    .split(MATCH_DELIMITER)
    .forEach((text, index) => {
      if (text !== '') {
        segments.push({ text, isMatch: index % 2 === 1 });
      }
    });
  return segments;
}

export const segmentsColumn = z.string().nullable().transform(splitMarkedText);
