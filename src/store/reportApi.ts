import {
  countReportContent,
  listEvidenceCandidates,
} from '../repositories/reportContentRepository';
import { getReport, listReports } from '../repositories/reportRepository';
import { ReportRequest } from '../types/report';
import { deleteReport } from '../usecases/reports/deleteReport';
import { api, defineMutation, defineQuery } from './api';

export const {
  useListReportsQuery,
  useGetReportQuery,
  useCountReportContentQuery,
  useListEvidenceCandidatesQuery,
  useDeleteReportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listReports: build.query(
      defineQuery(({ database }, caseId: string) => listReports(database, caseId)),
    ),
    getReport: build.query(
      defineQuery(({ database }, reportId: string) => getReport(database, reportId)),
    ),
    countReportContent: build.query(
      defineQuery(({ database }, request: ReportRequest) => countReportContent(database, request)),
    ),
    listEvidenceCandidates: build.query(
      defineQuery(({ database }, request: ReportRequest) =>
        listEvidenceCandidates(database, request),
      ),
    ),
    deleteReport: build.mutation(defineMutation(deleteReport)),
  }),
});
