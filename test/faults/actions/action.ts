import { AppDependencies } from '../../../src/types/dependencies';
import { FakeAudioRecorder } from '../../fakes/fakeAudioRecorder';
import { listConfirmedIds, Model } from '../model';
import { StoredRecord, TableName } from '../storedRecords';

export interface ActionContext {
  app: AppDependencies;
  model: Model;
  caseId: string;
  /** A random integer, from which the action derives its target and its text. */
  choice: number;
  /** Outside the app's directories. */
  backupPath: string;
  microphone: FakeAudioRecorder;
  /** For the test's own reads, which must not consume the scheduled fault. */
  readRecords(): Promise<StoredRecord[]>;
}

/** Something that a user does. It records in `model` whatever the app confirms. */
export interface Action {
  /** Roughly how many storage operations it makes. It scales the fault's position. */
  operationCount: number;
  performAction(context: ActionContext): Promise<void>;
}

/** Returns the id of one of the case's records, or undefined when `table` holds none. */
export function chooseRecordId({ model, caseId, choice }: ActionContext, table: TableName) {
  const ids = listConfirmedIds(model, table, caseId);
  return ids.at(choice % ids.length);
}
