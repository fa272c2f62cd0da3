import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { EXHIBIT_FAILURE_LABELS, SECTION_TITLES } from '../../constants/reports';
import { EvidenceItem } from '../../types/evidence';
import { ExhibitFailure } from '../../types/report';
import { DateFormatter } from '../../utils/dateFormatter';
import { formatEvidenceNumber } from '../../utils/format';
import { formatPageSpan } from '../../utils/reportLabels';
import { ExhibitFailures, PageSpan, Pagination } from '../types';
import { renderHashPrefix } from './hashPrefix';
import { markup, Markup, MarkupValue, renderUserText } from './markup';
import { renderPageLink, renderReference } from './pageLink';
import { Column, renderRow, renderTableSection } from './table';

const COLUMNS: Column[] = [
  { label: 'No.', width: 42 },
  { label: 'Title and source' },
  { label: 'Kind', width: 42 },
  { label: 'Original date', width: 76 },
  { label: 'SHA-256', width: 68 },
  { label: 'Page', width: 54 },
];

function getKindLabel({ kind, chatStatus }: EvidenceItem): string {
  if (chatStatus !== null) {
    return 'Chat';
  }
  // The app's label, "Photo", would misdescribe a screenshot to a reader who cannot open it.
  return kind === 'image' ? 'Image' : EVIDENCE_KIND_DISPLAY[kind].label;
}

function renderTitle(item: EvidenceItem, failure: ExhibitFailure | undefined): MarkupValue {
  return [
    renderUserText(item.title, 'strong'),
    renderUserText(item.sourceNote),
    failure && markup`<div class="warning">Not attached: ${EXHIBIT_FAILURE_LABELS[failure]}</div>`,
  ];
}

function renderPageSpan({ first, last }: PageSpan): Markup {
  return renderPageLink(first, renderReference(formatPageSpan(first, last)));
}

export function renderEvidenceIndex(
  evidence: EvidenceItem[],
  failures: ExhibitFailures,
  { exhibitPages }: Pagination,
  { formatDate }: DateFormatter,
): Markup[] {
  const rows = evidence.map(item => {
    const pageSpan = exhibitPages.get(item.id);
    return renderRow([
      markup`<span class="strong single-line">${formatEvidenceNumber(item.number)}</span>`,
      renderTitle(item, failures.get(item.id)),
      getKindLabel(item),
      item.originalDate
        ? formatDate(item.originalDate)
        : markup`<span class="muted">No date</span>`,
      renderHashPrefix(item.sha256),
      pageSpan && renderPageSpan(pageSpan),
    ]);
  });
  return renderTableSection(SECTION_TITLES.evidence, COLUMNS, rows);
}
