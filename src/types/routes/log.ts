export type LogRouteParams = {
  NewLogEntry: { caseId: string };
  EditLogEntry: { logEntryId: string };
  LogEntryDetail: { logEntryId: string };
};
