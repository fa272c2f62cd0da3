import { ReactNode } from 'react';
import { BACKUP_TABLES } from '../../repositories/backupTables';
import { BackedUpCase } from '../../types/backup';
import { formatCount, joinDetails } from '../../utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const COUNTED_TABLE_NAMES = ['events', 'evidence', 'recordings', 'log_entries', 'reports'];
const COUNTED_TABLES = COUNTED_TABLE_NAMES.flatMap(name =>
  BACKUP_TABLES.filter(table => table.name === name),
);
const NO_BREAK_SPACE = '\u00A0';

function describeRowCounts(rowCounts: BackedUpCase['rowCounts']): string {
  const counts = COUNTED_TABLES.map(({ name, nouns }) => {
    const rowCount = rowCounts[name];
    return (
      rowCount !== undefined && formatCount(rowCount, ...nouns).replaceAll(' ', NO_BREAK_SPACE)
    );
  });
  return joinDetails(...counts) || 'Case details only';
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
