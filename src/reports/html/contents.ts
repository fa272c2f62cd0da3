import { EXHIBITS_TITLE, SECTION_TITLES } from '../../constants/reports';
import { REPORT_SECTIONS } from '../../types/report';
import { formatCount } from '../../utils/format';
import { formatSectionCount } from '../../utils/reportLabels';
import { PageSpan, Pagination, ReportContent } from '../types';
import { markup, Markup } from './markup';
import { renderPageLink, renderReference } from './pageLink';
import { Column, renderRow, renderTable } from './table';

const COLUMNS: Column[] = [
  { label: 'Section', width: 150 },
  { label: 'Holds' },
  { label: 'Page', width: 50 },
];

function renderEntry(title: string, summary: string, pageSpan: PageSpan | undefined): Markup {
  return renderRow([
    markup`<span class="strong">${title}</span>`,
    summary,
    pageSpan && renderPageLink(pageSpan.first, renderReference(pageSpan.first)),
  ]);
}

function describeExhibits({ evidence }: ReportContent, { exhibitPages }: Pagination): string {
  const images = evidence.filter(item => item.kind === 'image' && exhibitPages.has(item.id));
  const documentCount = exhibitPages.size - images.length;
  return [
    images.length > 0 && formatCount(images.length, 'image'),
    documentCount > 0 && formatCount(documentCount, 'document'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function renderContents(content: ReportContent, pagination: Pagination): Markup {
  const rowCounts = {
    timeline: content.events.length,
    evidence: content.evidence.length,
    recordings: content.recordings.length,
    log: content.logEntries.length,
  };
  const rows = REPORT_SECTIONS.filter(section => rowCounts[section] > 0).map(section =>
    renderEntry(
      SECTION_TITLES[section],
      formatSectionCount(section, rowCounts[section]),
      pagination.sectionPages.get(section),
    ),
  );
  const [firstExhibitPages] = pagination.exhibitPages.values();
  if (firstExhibitPages) {
    rows.push(
      renderEntry(EXHIBITS_TITLE, describeExhibits(content, pagination), firstExhibitPages),
    );
  }
  return markup`<h3>Contents</h3>${renderTable(COLUMNS, rows)}`;
}
