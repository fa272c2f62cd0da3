import { getRecording, listRecordings } from '../repositories/recordingRepository';
import { PageRange } from '../types/paging';
import { deleteRecording } from '../usecases/recordings/deleteRecording';
import { editRecording } from '../usecases/recordings/editRecording';
import { getRecordingsOutline } from '../usecases/recordings/getRecordingsOutline';
import { api, defineMutation, defineQuery } from './api';

export const {
  useGetRecordingsOutlineQuery,
  useListRecordingsPageQuery,
  useGetRecordingQuery,
  useEditRecordingMutation,
  useDeleteRecordingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getRecordingsOutline: build.query(defineQuery(getRecordingsOutline)),
    listRecordingsPage: build.query(
      defineQuery(({ database }, { caseId, range }: { caseId: string; range: PageRange }) =>
        listRecordings(database, caseId, range),
      ),
    ),
    getRecording: build.query(
      defineQuery(({ database }, recordingId: string) => getRecording(database, recordingId)),
    ),
    editRecording: build.mutation(defineMutation(editRecording)),
    deleteRecording: build.mutation(defineMutation(deleteRecording)),
  }),
});
