import { LocalDate } from '../../types/dates';
import { ReportOptions } from '../../types/report';
import { DateFormatter } from '../../utils/dateFormatter';
import { formatInteger } from '../../utils/format';
import { formatCategories, formatDateRange } from '../../utils/reportLabels';
import { NumberedEvent, Pagination, ReportContent } from '../types';
import { renderContents } from './contents';
import { estimateLineCount } from './estimateLineCount';
import { markup, Markup, renderUserText } from './markup';
import { renderReference } from './pageLink';
import { Column, MAX_ROWS_PER_PRINT, renderRow, renderTable } from './table';

const KEY_EVENT_COLUMNS: Column[] = [
  { label: 'Date', width: 84 },
  { label: 'Event' },
  { label: 'Timeline', width: 50 },
];

// The lines of filters, key events and questions that fit on page one, at each spacing.
const SPACIOUS_LINE_CAPACITY = 3;
const COMPACT_LINE_CAPACITY = 15;
const CHARACTERS_PER_LINE = 100;
/** A longer fact takes the full width. */
const MAX_SHORT_FACT_LENGTH = 60;

function renderFacts(
  { caseFacts, options, generatedDate }: ReportContent,
  formatter: DateFormatter,
): Markup {
  const { marriageDate, separationDate, otherPartyLabel, jurisdictionNote } = caseFacts;
  const facts = [
    ['Dates covered', formatDateRange(options, formatter)],
    ['Generated', formatter.formatDate(generatedDate)],
    ['Marriage date', marriageDate && formatter.formatDate(marriageDate)],
    ['Separation date', separationDate && formatter.formatDate(separationDate)],
    ['Other party', otherPartyLabel],
    ['Jurisdiction', jurisdictionNote],
  ].map(
    ([label, value]) =>
      value &&
      markup`<div class="fact ${value.length > MAX_SHORT_FACT_LENGTH && 'long'}">
        <div class="muted">${label}</div>${renderUserText(value, 'strong')}</div>`,
  );
  return markup`<div class="facts">${facts}</div>`;
}

/** Never mentions the log: a report without it must not reveal that one exists. */
function describeFilters(options: ReportOptions): string[] {
  const { sections, categories, evidenceScope, embedImages, attachDocuments } = options;
  const hasEvidence = sections.includes('evidence');
  return [
    sections.includes('timeline') &&
      categories.length > 0 &&
      `Only events in these categories: ${formatCategories(categories)}.`,
    hasEvidence && evidenceScope === 'cited' && 'Only evidence that the timeline cites.',
    hasEvidence && evidenceScope === 'chosen' && 'Only a chosen set of evidence.',
    hasEvidence && !embedImages && 'Images are not attached.',
    hasEvidence && !attachDocuments && 'PDFs and text are not attached.',
  ].filter(description => description !== false);
}

function renderKeyEvents(
  keyEvents: NumberedEvent[],
  generatedDate: LocalDate,
  { formatDate }: DateFormatter,
): Markup {
  const rows = keyEvents
    .slice(0, MAX_ROWS_PER_PRINT)
    .map(({ date, datePrecision, title, number }) =>
      renderRow([
        formatDate(date, datePrecision),
        markup`<bdi>${title}</bdi>${date > generatedDate && ' (future date)'}`,
        renderReference(`No. ${number}`),
      ]),
    );
  const omittedCount = keyEvents.length - rows.length;
  const notice =
    omittedCount > 0 &&
    markup`<p class="notice">And ${formatInteger(omittedCount)} more, marked ★ in the timeline.</p>`;
  return markup`<h3>Key events</h3>${renderTable(KEY_EVENT_COLUMNS, rows)}${notice}`;
}

export function renderCover(
  content: ReportContent,
  pagination: Pagination,
  formatter: DateFormatter,
): Markup {
  const { title, lawyerQuestions } = content.caseFacts;
  const filters = describeFilters(content.options);
  const keyEvents = content.events.filter(event => event.isKey);
  const lineCount =
    filters.length +
    keyEvents.length +
    (lawyerQuestions ? 1 + estimateLineCount(lawyerQuestions, CHARACTERS_PER_LINE) : 0);

  const contents = renderContents(content, pagination);
  const summary = [
    keyEvents.length > 0 && renderKeyEvents(keyEvents, content.generatedDate, formatter),
    lawyerQuestions && markup`<h3>Questions for the lawyer</h3>${renderUserText(lawyerQuestions)}`,
  ];
  // The contents stay on page one even when the summary runs over it.
  const blocks = lineCount > COMPACT_LINE_CAPACITY ? [contents, summary] : [summary, contents];

  return markup`<div class="cover ${lineCount > SPACIOUS_LINE_CAPACITY && 'compact'}">
    <div class="subtitle reference">Case summary for discussion with a lawyer</div>
    <h1><bdi>${title}</bdi></h1>
    ${renderFacts(content, formatter)}
    ${filters.length > 0 && markup`<p class="notice"><span class="strong">Filters:</span> ${filters.join(' ')}</p>`}
    ${blocks}
  </div>`;
}
