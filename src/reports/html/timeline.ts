import { CATEGORY_DISPLAY } from '../../constants/categories';
import { SECTION_TITLES } from '../../constants/reports';
import { DateFormatter } from '../../utils/dateFormatter';
import { formatCount, formatEvidenceNumber, formatRecordingNumber } from '../../utils/format';
import { NumberedEvent, Pagination, ReportContent } from '../types';
import { markup, Markup, MarkupValue, renderUserText } from './markup';
import { renderPageLink, renderReference } from './pageLink';
import { Column, renderRow, renderTableSection } from './table';

const COLUMNS: Column[] = [
  { label: 'No.', width: 30 },
  { label: 'Date', width: 84 },
  { label: 'Event' },
  { label: 'Category', width: 79 },
  { label: 'See', width: 70 },
];

/** More citations than this are set in columns below the description. */
const MAX_CITATIONS_IN_COLUMN = 8;

interface Citation {
  sortIndex: number;
  label: Markup;
}

/** Keyed by item id. An item that the report does not list has no citation. */
function buildCitations(
  { evidence, recordings, logEntries }: ReportContent,
  { exhibitPages }: Pagination,
  { formatDate }: DateFormatter,
): Map<string, Citation> {
  const citations = new Map<string, Citation>();
  function addCitation(id: string, label: MarkupValue): void {
    citations.set(id, { sortIndex: citations.size, label: markup`<div>${label}</div>` });
  }

  for (const { id, number } of evidence) {
    const reference = renderReference(formatEvidenceNumber(number));
    const page = exhibitPages.get(id)?.first;
    addCitation(id, page ? renderPageLink(page, [reference, ` p. ${page}`]) : reference);
  }
  for (const { id, number } of recordings) {
    addCitation(id, renderReference(formatRecordingNumber(number)));
  }
  for (const { id, date } of logEntries) {
    addCitation(id, [renderReference('Log'), ` ${formatDate(date)}`]);
  }
  return citations;
}

function renderCitations(event: NumberedEvent, citations: Map<string, Citation>): Markup[] {
  return [...event.evidenceIds, ...event.recordingIds, ...event.logIds]
    .flatMap(id => citations.get(id) ?? [])
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(citation => citation.label);
}

function renderDate(
  { date, datePrecision, time }: NumberedEvent,
  { formatDate, formatTime }: DateFormatter,
): MarkupValue {
  return [
    markup`<div class="strong">${formatDate(date, datePrecision)}</div>`,
    datePrecision === 'day' && formatDate(date, 'shortWeekday'),
    time && `, ${formatTime(time)}`,
  ];
}

function renderSummary(event: NumberedEvent, isFuture: boolean): MarkupValue {
  const title = markup`<span class="strong"><bdi>${event.title}</bdi>${event.isKey && ' ★'}</span>`;
  return [
    markup`<div>${title}${isFuture && ' (future date)'}</div>`,
    renderUserText(event.description),
  ];
}

export function renderTimeline(
  content: ReportContent,
  pagination: Pagination,
  formatter: DateFormatter,
): Markup[] {
  const citations = buildCitations(content, pagination, formatter);
  const rows = content.events.map(event => {
    const labels = renderCitations(event, citations);
    const grid =
      labels.length > MAX_CITATIONS_IN_COLUMN && markup`<div class="citation-grid">${labels}</div>`;
    return renderRow([
      markup`<span class="single-line">${event.number}</span>`,
      renderDate(event, formatter),
      [renderSummary(event, event.date > content.generatedDate), grid],
      CATEGORY_DISPLAY[event.category].label,
      grid ? formatCount(labels.length, 'item') : labels,
    ]);
  });
  return renderTableSection(SECTION_TITLES.timeline, COLUMNS, rows);
}
