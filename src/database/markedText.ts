import { z } from 'zod';
import { TextSegment } from '../types/search';

/** Precedes and follows each match in a search result. Users do not type this control character. */
export const MATCH_DELIMITER = '\u0001';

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
