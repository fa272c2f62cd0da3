import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useListLogPageQuery } from '../../store/logApi';
import { LogOutline } from '../../usecases/log/getLogOutline';
import { formatCount } from '../../utils/format';
import { getPageRange, getPageRow } from '../../utils/paging';
import { MonthGroupedList } from '../lists/MonthGroupedList';
import { PendingRow } from '../lists/PendingRow';
import { LogEntryCard } from './LogEntryCard';

export function LogList({ outline }: { outline: LogOutline }): ReactNode {
  const { request, months, savedEntryIndex } = outline;
  return (
    <MonthGroupedList
      key={JSON.stringify(request)}
      months={months}
      initialRowIndex={savedEntryIndex ?? 0}
      formatRowCount={rowCount => formatCount(rowCount, 'entry', 'entries')}
      renderRow={rowIndex => <LogRow caseId={request.caseId} rowIndex={rowIndex} />}
    />
  );
}

function LogRow({ caseId, rowIndex }: { caseId: string; rowIndex: number }): ReactNode {
  const navigation = useNavigation();
  const pageQuery = useListLogPageQuery({ caseId, range: getPageRange(rowIndex) });
  const entry = getPageRow(pageQuery.currentData, rowIndex);
  return entry ? (
    <LogEntryCard
      entry={entry}
      onPress={() => navigation.navigate('LogEntryDetail', { logEntryId: entry.id })}
    />
  ) : (
    <PendingRow query={pageQuery} />
  );
}
