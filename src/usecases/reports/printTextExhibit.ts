import { ExhibitError } from '../../reports/ExhibitError';
import { MAX_TEXT_PAGE_COUNT, renderTextExhibit } from '../../reports/html/textExhibit';
import { getExhibitLayout } from '../../reports/pageLayout';
import { Part } from '../../reports/types';
import { listPassages } from '../../repositories/evidencePassageRepository';
import { countTextCharacters } from '../../repositories/reportContentRepository';
import { EvidenceItem } from '../../types/evidence';
import { truncateText } from '../../utils/truncateText';
import { Generation } from './generation';

// Each bound exceeds what MAX_TEXT_PAGE_COUNT pages hold, and keeps the first print call short.
const MAX_PASSAGE_COUNT = 150;
const MAX_CHARACTER_COUNT = 150_000;
const MAX_LINE_COUNT = 1000;

/** The last word of an excerpt, which the cut may have divided. */
const TRAILING_WORD = /(\s)\S{1,40}$/;

function shortenExcerpt(excerpt: string, pageCount: number): string {
  const length = Math.floor((Array.from(excerpt).length * MAX_TEXT_PAGE_COUNT) / pageCount);
  return truncateText(excerpt, length).replace(TRAILING_WORD, '$1');
}

/** Prints the text, and shortens it until it fits in MAX_TEXT_PAGE_COUNT pages. */
export async function printTextExhibit(
  { database, layout, printBody }: Generation,
  item: EvidenceItem,
): Promise<Part> {
  // The import decodes no text from a file over MAX_TEXT_SIZE_BYTES.
  if (item.textPreview === null) {
    throw new ExhibitError('tooLarge');
  }
  const passages = await listPassages(database, item.id, { offset: 0, limit: MAX_PASSAGE_COUNT });
  const characterCount = await countTextCharacters(database, item.id);
  let excerpt = truncateText(passages.join(''), MAX_CHARACTER_COUNT)
    .split('\n', MAX_LINE_COUNT)
    .join('\n');

  for (;;) {
    const body = renderTextExhibit(item, excerpt, characterCount);
    const part = await printBody(body, getExhibitLayout(layout));
    if (part.pageCount <= MAX_TEXT_PAGE_COUNT) {
      return part;
    }
    excerpt = shortenExcerpt(excerpt, part.pageCount);
  }
}
