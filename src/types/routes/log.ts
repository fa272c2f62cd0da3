export type LogRouteParams = {
  LogEntryDetail: { logEntryId: string };
};
