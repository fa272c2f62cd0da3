import { existsSync } from 'node:fs';
import { AppDependencies } from '../../../src/types/dependencies';
import { deleteCase } from '../../../src/usecases/cases/deleteCase';
import { deleteEvidence } from '../../../src/usecases/evidence/deleteEvidence';
import { deleteLogEntry } from '../../../src/usecases/log/deleteLogEntry';
import { deleteRecording } from '../../../src/usecases/recordings/deleteRecording';
import { deleteReport } from '../../../src/usecases/reports/deleteReport';
import { deleteAllData } from '../../../src/usecases/settings/deleteAllData';
import { WIPE_MARKER_NAME } from '../../../src/usecases/settings/finishPendingWipe';
import { deleteEvent } from '../../../src/usecases/timeline/deleteEvent';
import { resolveDataPath } from '../../../src/utils/paths';
import { Model, trackDeletion } from '../model';
import { TableName } from '../storedRecords';
import { Action, ActionContext, chooseRecordId } from './action';

function defineDeletion(
  table: TableName,
  deleteRecord: (app: AppDependencies, record: { id: string; caseId: string }) => Promise<void>,
): Action {
  return {
    operationCount: 7,
    async performAction(context) {
      const { app, model, caseId } = context;
      const id = chooseRecordId(context, table);
      if (id !== undefined) {
        await trackDeletion(model, id, deleteRecord(app, { id, caseId }));
      }
    },
  };
}

function confirmWipe({ confirmedRecords, deletedIds }: Model) {
  confirmedRecords.forEach(({ id }) => deletedIds.add(id));
  confirmedRecords.clear();
}

async function wipeData({ app, model }: ActionContext) {
  try {
    await deleteAllData(app);
    confirmWipe(model);
  } finally {
    // Once the marker exists, the next launch has to finish the wipe.
    if (existsSync(resolveDataPath(app.fileStore, WIPE_MARKER_NAME))) {
      confirmWipe(model);
    }
  }
}

export const DELETION_ACTIONS = {
  deleteEvent: defineDeletion('events', deleteEvent),
  deleteEvidence: defineDeletion('evidence', (app, { id, caseId }) =>
    deleteEvidence(app, { caseId, evidenceIds: [id] }),
  ),
  deleteRecording: defineDeletion('recordings', deleteRecording),
  deleteLogEntry: defineDeletion('log_entries', deleteLogEntry),
  deleteReport: defineDeletion('reports', deleteReport),
  deleteCase: defineDeletion('cases', (app, { id }) => deleteCase(app, id)),
  deleteAllData: { operationCount: 10, performAction: wipeData },
} satisfies Record<string, Action>;
