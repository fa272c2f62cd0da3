import { getCase, getCaseCounts } from '../repositories/caseRepository';
import { deleteCase } from '../usecases/cases/deleteCase';
import { listCaseSummaries } from '../usecases/cases/listCaseSummaries';
import { saveCase } from '../usecases/cases/saveCase';
import { searchCase } from '../usecases/cases/searchCase';
import { api, defineMutation, defineQuery } from './api';

export const {
  useListCasesQuery,
  useGetCaseQuery,
  useLazyGetCaseCountsQuery,
  useSearchCaseQuery,
  useSaveCaseMutation,
  useDeleteCaseMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listCases: build.query(defineQuery(listCaseSummaries)),
    getCase: build.query(defineQuery(({ database }, caseId: string) => getCase(database, caseId))),
    getCaseCounts: build.query(
      defineQuery(({ database }, caseId: string) => getCaseCounts(database, caseId)),
    ),
    searchCase: build.query(defineQuery(searchCase)),
    saveCase: build.mutation(defineMutation(saveCase)),
    deleteCase: build.mutation(defineMutation(deleteCase)),
  }),
});
