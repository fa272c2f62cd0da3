export const MAX_PASSAGE_LENGTH = 1000;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Prefers a line end, then a word end, so that search finds every word whole. */
function findPassageLength(window: string): number {
  const boundary = window.lastIndexOf('\n') + 1 || window.lastIndexOf(' ') + 1;
  return boundary || window.replace(TRAILING_HIGH_SURROGATE, '').length;
}

/** Splits `text` into the units of search and display. Concatenated, they equal `text`. */
export function splitPassages(text: string): string[] {
  const passages: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const window = text.slice(offset, offset + MAX_PASSAGE_LENGTH);
    const isLast = offset + window.length === text.length;
    const passage = isLast ? window : window.slice(0, findPassageLength(window));
    passages.push(passage);
    offset += passage.length;
  }
  return passages;
}
