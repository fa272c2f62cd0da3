export type ReportRouteParams = {
  ReportBuilder: { caseId: string };
  ReportPreview: { reportId: string };
};
