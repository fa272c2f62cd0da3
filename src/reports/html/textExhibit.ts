import { EvidenceItem } from '../../types/evidence';
import { formatInteger } from '../../utils/format';
import { markup, Markup, MarkupValue, renderUserText } from './markup';

export const MAX_TEXT_PAGE_COUNT = 20;

export function renderEncodingNotice({ hasUnsupportedEncoding }: EvidenceItem): MarkupValue {
  return (
    hasUnsupportedEncoding &&
    markup`<p class="notice">This file is not UTF-8 or UTF-16, so some characters may be shown wrongly.
      The original file is unchanged.</p>`
  );
}

/** `excerpt` is the start of a text that has `characterCount` code points in all. */
export function renderTextExhibit(
  item: EvidenceItem,
  excerpt: string,
  characterCount: number,
): Markup {
  const omittedCount = characterCount - Array.from(excerpt).length;
  const omissionNotice =
    omittedCount > 0 &&
    markup`<p class="notice">This text is longer than ${MAX_TEXT_PAGE_COUNT} pages. The last
      ${formatInteger(omittedCount)} of its ${formatInteger(characterCount)} characters are left out
      here. The original file has all of them.</p>`;
  return markup`${renderEncodingNotice(item)}${renderUserText(excerpt.trimEnd())}${omissionNotice}`;
}
