import { ReactNode } from 'react';
import { BackedUpCase } from '../../types/backup';
import { formatCount, joinDetails } from '../../utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

function describeRowCounts(rowCounts: BackedUpCase['rowCounts']): string {
  const { events, evidence, recordings, log_entries: logEntries, reports } = rowCounts;
  const description = joinDetails(
    events !== undefined && formatCount(events, 'event'),
    evidence !== undefined && formatCount(evidence, 'evidence item'),
    recordings !== undefined && formatCount(recordings, 'recording'),
    logEntries !== undefined && formatCount(logEntries, 'log entry', 'log entries'),
    reports !== undefined && formatCount(reports, 'report'),
  );
  return description || 'Case details only';
}

export function BackedUpCaseRow({ backedUpCase }: { backedUpCase: BackedUpCase }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="folder-outline" />}
      title={backedUpCase.title}
      subtitle={describeRowCounts(backedUpCase.rowCounts)}
    />
  );
}
