import { CATEGORY_DISPLAY } from '../constants/categories';
import { EVENT_CATEGORIES, EventCategory } from '../types/event';
import { ReportOptions, ReportSection, ReportSummary } from '../types/report';
import { DateFormatter } from './dateFormatter';
import { formatBytes, formatCount, joinDetails } from './format';

const SECTION_UNITS: Record<ReportSection, [singular: string, plural?: string]> = {
  timeline: ['event'],
  evidence: ['item'],
  recordings: ['recording'],
  log: ['entry', 'entries'],
};

export function formatSectionCount(section: ReportSection, count: number): string {
  return formatCount(count, ...SECTION_UNITS[section]);
}

export function formatPageSpan(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last}`;
}

export function formatCategories(categories: EventCategory[]): string {
  return EVENT_CATEGORIES.filter(category => categories.includes(category))
    .map(category => CATEGORY_DISPLAY[category].label)
    .join(', ');
}

export function formatDateRange(
  { rangeStart, rangeEnd }: Pick<ReportOptions, 'rangeStart' | 'rangeEnd'>,
  { formatDate }: DateFormatter,
): string {
  if (rangeStart === null) {
    return rangeEnd === null ? 'All dates' : `Up to ${formatDate(rangeEnd)}`;
  }
  return rangeEnd === null
    ? `From ${formatDate(rangeStart)}`
    : `${formatDate(rangeStart)} to ${formatDate(rangeEnd)}`;
}

/** For example `236 pages · 27 MB · 2 volumes`. */
export function describeReportSize({ pageCount, sizeBytes, volumes }: ReportSummary): string {
  return joinDetails(
    formatCount(pageCount, 'page'),
    formatBytes(sizeBytes),
    volumes.length > 1 && formatCount(volumes.length, 'volume'),
  );
}
