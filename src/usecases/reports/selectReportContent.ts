import { ReportContent } from '../../reports/types';
import { getCase } from '../../repositories/caseRepository';
import {
  listReportEvents,
  listReportEvidence,
  listReportLogEntries,
  listReportRecordings,
} from '../../repositories/reportContentRepository';
import { AppDependencies } from '../../types/dependencies';
import { ReportRequest } from '../../types/report';
import { toLocalDate } from '../../utils/dates';

/** Reads in one transaction, so that an edit during generation cannot make the sections disagree. */
export function selectReportContent(
  { clock, database }: AppDependencies,
  request: ReportRequest,
): Promise<ReportContent> {
  const { caseId, options } = request;
  const { sections } = options;

  return database.runTransaction(async transaction => {
    const events = sections.includes('timeline')
      ? await listReportEvents(transaction, request)
      : [];
    return {
      caseFacts: await getCase(transaction, caseId),
      options,
      generatedDate: toLocalDate(clock.now()),
      events: events.map((event, index) => ({ ...event, number: index + 1 })),
      evidence: sections.includes('evidence') ? await listReportEvidence(transaction, request) : [],
      recordings: sections.includes('recordings')
        ? await listReportRecordings(transaction, request)
        : [],
      logEntries: sections.includes('log') ? await listReportLogEntries(transaction, request) : [],
    };
  });
}
