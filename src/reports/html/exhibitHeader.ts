import { DateFormatter } from '../../utils/dateFormatter';
import { formatEvidenceNumber } from '../../utils/format';
import { Exhibit, NumberedEvent } from '../types';
import { renderHashPrefix } from './hashPrefix';
import { markup, Markup } from './markup';
import { renderReference } from './pageLink';

const MAX_EVENT_NUMBERS = 4;
/** A longer title is set in smaller type, on up to two lines. */
const MAX_LARGE_TITLE_LENGTH = 40;

/** For example `No. 3, 7` or `No. 1, 2, 3, 4 and 96 more`. */
export function formatEventNumbers(events: NumberedEvent[]): string {
  const numbers = events.slice(0, MAX_EVENT_NUMBERS).map(event => event.number);
  const omittedCount = events.length - numbers.length;
  return `No. ${numbers.join(', ')}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}`;
}

function isLongTitle(title: string): boolean {
  // East Asian characters are about twice as wide as Latin ones.
  return title.replace(/[\u2E80-\uD7AF]/g, '__').length > MAX_LARGE_TITLE_LENGTH;
}

export function renderExhibitHeader(
  { item, citingEvents }: Exhibit,
  { formatDate }: DateFormatter,
): Markup {
  const details = [
    item.originalDate && markup`<span>${formatDate(item.originalDate)}</span>`,
    item.sourceNote && markup`<bdi class="source">${item.sourceNote}</bdi>`,
    citingEvents.length > 0 &&
      markup`<span>Timeline ${renderReference(formatEventNumbers(citingEvents))}</span>`,
  ]
    .filter(Boolean)
    .map((detail, index) => [index > 0 && markup`<span> · </span>`, detail]);

  return markup`<header>
    <div class="label strong single-line">${formatEvidenceNumber(item.number)}</div>
    <div class="summary">
      <div class="title ${isLongTitle(item.title) && 'long'}"><bdi>${item.title}</bdi></div>
      <div class="details">${details}</div>
    </div>
    ${renderHashPrefix(item.sha256)}
  </header>`;
}
