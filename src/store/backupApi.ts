import { estimateBackupBytes } from '../repositories/backupRepository';
import { listCases } from '../repositories/caseRepository';
import { confirmBackupSaved } from '../usecases/backup/confirmBackupSaved';
import { shareArchive } from '../usecases/backup/exportedArchive';
import { isBackupReminderDue } from '../usecases/backup/isBackupReminderDue';
import { planOriginals } from '../usecases/originals/planOriginals';
import { api, defineMutation, defineQuery } from './api';

export const {
  useGetBackupOverviewQuery,
  useIsBackupReminderDueQuery,
  usePlanOriginalsQuery,
  useConfirmBackupSavedMutation,
  useShareArchiveMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getBackupOverview: build.query(
      defineQuery(async ({ database }) => ({
        caseIds: (await listCases(database)).map(record => record.id),
        estimatedBytes: await estimateBackupBytes(database),
      })),
    ),
    isBackupReminderDue: build.query(defineQuery(isBackupReminderDue)),
    planOriginals: build.query(defineQuery(planOriginals)),
    confirmBackupSaved: build.mutation(defineMutation(confirmBackupSaved)),
    shareArchive: build.mutation(defineMutation(shareArchive)),
  }),
});
