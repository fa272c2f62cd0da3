import { subMonths } from 'date-fns';
import { getCaseCounts, listCases } from '../../repositories/caseRepository';
import { countEventsByMonth, findNextEvent } from '../../repositories/eventRepository';
import { CaseSummary } from '../../types/case';
import { AppDependencies } from '../../types/dependencies';
import { toLocalDate, toLocalMonth, toLocalTime } from '../../utils/dates';

const CHART_MONTH_COUNT = 12;

export async function listCaseSummaries({
  database,
  clock,
}: AppDependencies): Promise<CaseSummary[]> {
  const now = clock.now();
  const localNow = { date: toLocalDate(now), time: toLocalTime(now) };
  const chartMonths = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    toLocalMonth(toLocalDate(subMonths(now, CHART_MONTH_COUNT - 1 - index))),
  );

  const summaries: CaseSummary[] = [];
  for (const record of await listCases(database)) {
    const monthCounts = await countEventsByMonth(database, { caseId: record.id });
    summaries.push({
      ...record,
      ...(await getCaseCounts(database, record.id)),
      eventsByMonth: chartMonths.map(
        month => monthCounts.find(count => count.month === month) ?? { month, rowCount: 0 },
      ),
      nextEvent: await findNextEvent(database, record.id, localNow),
    });
  }
  return summaries;
}
