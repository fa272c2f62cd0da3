import { SECTION_TITLES } from '../../constants/reports';
import { DateFormatter } from '../../utils/dateFormatter';
import { formatDuration, formatRecordingNumber } from '../../utils/format';
import { ReportContent } from '../types';
import { renderHashPrefix } from './hashPrefix';
import { markup, Markup, renderUserText } from './markup';
import { Column, renderRow, renderTableSection } from './table';

const COLUMNS: Column[] = [
  { label: 'No.', width: 42 },
  { label: 'Title' },
  { label: 'Date', width: 76 },
  { label: 'SHA-256', width: 68 },
  { label: 'Length', width: 54 },
];

export function renderRecordingsIndex(
  { recordings }: ReportContent,
  { formatDate }: DateFormatter,
): Markup[] {
  const rows = recordings.map(recording =>
    renderRow([
      markup`<span class="strong single-line">${formatRecordingNumber(recording.number)}</span>`,
      renderUserText(recording.title, 'strong'),
      formatDate(recording.recordedDate),
      renderHashPrefix(recording.sha256),
      [
        formatDuration(recording.durationMs),
        recording.isInterrupted && markup`<div class="warning">interrupted</div>`,
      ],
    ]),
  );
  return renderTableSection(SECTION_TITLES.recordings, COLUMNS, rows);
}
