import { listEvidence, listEvidenceIds } from '../repositories/evidenceListRepository';
import { countPassages, listPassages } from '../repositories/evidencePassageRepository';
import { getEvidence, listEvidenceByIds, listTags } from '../repositories/evidenceRepository';
import { EvidenceQuery } from '../types/evidence';
import { PageRange } from '../types/paging';
import { annotateEvidence } from '../usecases/evidence/annotateEvidence';
import { deleteEvidence } from '../usecases/evidence/deleteEvidence';
import { getEvidenceOutline } from '../usecases/evidence/getEvidenceOutline';
import { importPastedText } from '../usecases/evidence/importPastedText';
import { readTextFile } from '../usecases/evidence/readTextFile';
import { saveEvidenceDetails } from '../usecases/evidence/saveEvidenceDetails';
import { setOriginalDate } from '../usecases/evidence/setOriginalDate';
import { verifyEvidenceFile } from '../usecases/evidence/verifyEvidenceFile';
import { resolveDataPath } from '../utils/paths';
import { api, defineMutation, defineQuery } from './api';

export const {
  useGetEvidenceOutlineQuery,
  useListEvidencePageQuery,
  useListEvidenceIdsQuery,
  useLazyListEvidenceIdsQuery,
  useLazyListEvidenceByIdsQuery,
  useGetEvidenceQuery,
  useListTagsQuery,
  useCountPassagesQuery,
  useListPassagesQuery,
  useReadTextFileQuery,
  useCheckFileExistsQuery,
  useVerifyEvidenceFileMutation,
  useImportPastedTextMutation,
  useSaveEvidenceDetailsMutation,
  useAnnotateEvidenceMutation,
  useSetOriginalDateMutation,
  useDeleteEvidenceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getEvidenceOutline: build.query(defineQuery(getEvidenceOutline)),
    listEvidencePage: build.query(
      defineQuery(({ database }, page: { query: EvidenceQuery; range: PageRange }) =>
        listEvidence(database, page.query, page.range),
      ),
    ),
    listEvidenceIds: build.query({
      ...defineQuery(({ database }, query: EvidenceQuery) => listEvidenceIds(database, query)),
      // Never refetched, so that an edit in the viewer does not change which item comes next.
      providesTags: [],
    }),
    listEvidenceByIds: build.query(
      defineQuery(({ database }, ids: string[]) => listEvidenceByIds(database, ids)),
    ),
    getEvidence: build.query(
      defineQuery(({ database }, evidenceId: string) => getEvidence(database, evidenceId)),
    ),
    listTags: build.query(
      defineQuery(({ database }, caseId: string) => listTags(database, caseId)),
    ),
    countPassages: build.query(
      defineQuery(({ database }, evidenceId: string) => countPassages(database, evidenceId)),
    ),
    listPassages: build.query(
      defineQuery(({ database }, page: { evidenceId: string; range: PageRange }) =>
        listPassages(database, page.evidenceId, page.range),
      ),
    ),
    readTextFile: build.query(defineQuery(readTextFile)),
    checkFileExists: build.query(
      defineQuery(({ fileStore }, fileUri: string) =>
        fileStore.exists(resolveDataPath(fileStore, fileUri)),
      ),
    ),
    // A mutation, because a query would hash the file again after every change to the case.
    verifyEvidenceFile: build.mutation(defineMutation(verifyEvidenceFile)),
    importPastedText: build.mutation(defineMutation(importPastedText)),
    saveEvidenceDetails: build.mutation(defineMutation(saveEvidenceDetails)),
    annotateEvidence: build.mutation(defineMutation(annotateEvidence)),
    setOriginalDate: build.mutation(defineMutation(setOriginalDate)),
    deleteEvidence: build.mutation(defineMutation(deleteEvidence)),
  }),
});
