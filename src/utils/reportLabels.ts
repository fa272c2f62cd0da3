import { CATEGORY_DISPLAY } from '../constants/categories';
import { EVENT_CATEGORIES, EventCategory } from '../types/event';
import { ReportOptions, ReportSection } from '../types/report';
import { DateFormatter } from './dateFormatter';
import { formatCount } from './format';

const SECTION_UNITS: Record<ReportSection, [singular: string, plural?: string]> = {
  timeline: ['event'],
  evidence: ['item'],
  recordings: ['recording'],
  log: ['entry', 'entries'],
};

export function formatSectionCount(section: ReportSection, count: number): string {
  return formatCount(count, ...SECTION_UNITS[section]);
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
