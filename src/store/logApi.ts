import { getLogEntry, listLogEntrySummaries } from '../repositories/logEntryRepository';
import { PageRange } from '../types/paging';
import { deleteLogEntry } from '../usecases/log/deleteLogEntry';
import { getLogOutline } from '../usecases/log/getLogOutline';
import { saveLogEntry } from '../usecases/log/saveLogEntry';
import { api, defineMutation, defineQuery } from './api';

export const {
  useGetLogOutlineQuery,
  useListLogPageQuery,
  useGetLogEntryQuery,
  useSaveLogEntryMutation,
  useDeleteLogEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getLogOutline: build.query(defineQuery(getLogOutline)),
    listLogPage: build.query(
      defineQuery(({ database }, { caseId, range }: { caseId: string; range: PageRange }) =>
        listLogEntrySummaries(database, caseId, range),
      ),
    ),
    getLogEntry: build.query(
      defineQuery(({ database }, logEntryId: string) => getLogEntry(database, logEntryId)),
    ),
    saveLogEntry: build.mutation(defineMutation(saveLogEntry)),
    deleteLogEntry: build.mutation(defineMutation(deleteLogEntry)),
  }),
});
