import { SECTION_TITLES } from '../../constants/reports';
import { DateFormatter } from '../../utils/dateFormatter';
import { ReportContent } from '../types';
import { markup, Markup, renderUserText } from './markup';
import { Column, renderRow, renderTableSection } from './table';

const COLUMNS: Column[] = [{ label: 'Date', width: 90 }, { label: 'Entry' }];

export function renderLog(
  { logEntries, generatedDate }: ReportContent,
  { formatDate }: DateFormatter,
): Markup[] {
  const rows = logEntries.map(({ date, body }) =>
    renderRow([
      [
        markup`<div class="strong">${formatDate(date)}</div>`,
        formatDate(date, 'shortWeekday'),
        date > generatedDate && ' (future date)',
      ],
      renderUserText(body),
    ]),
  );
  return renderTableSection(SECTION_TITLES.log, COLUMNS, rows);
}
