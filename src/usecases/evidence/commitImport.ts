import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { allocateNumber } from '../../repositories/caseRepository';
import { insertPassages } from '../../repositories/evidencePassageRepository';
import { findEvidenceByHash, insertEvidence } from '../../repositories/evidenceRepository';
import { removePendingImport } from '../../repositories/pendingImportRepository';
import { SqlExecutor } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem, EvidenceKind } from '../../types/evidence';
import { ImportResult, PendingImport } from '../../types/evidenceImport';
import { JobOptions } from '../../types/jobs';
import { throwIfAborted } from '../../utils/async';
import { splitFileName } from '../../utils/fileNames';
import { resolveDataPath } from '../../utils/paths';
import { MAX_TITLE_LENGTH } from '../../utils/textSchemas';
import { truncateText } from '../../utils/truncateText';
import { commitCaseChange } from '../cases/commitCaseChange';
import { discardImport } from './discardImport';
import { inspectOriginal } from './inspectOriginal';
import { resolveTags } from './resolveTags';
import { suggestOriginalDate } from './suggestOriginalDate';

const MAX_FIRST_LINE_TITLE_LENGTH = 60;

interface CommitOptions extends JobOptions {
  allowDuplicate?: boolean;
}

export interface CopiedImport {
  pending: PendingImport;
  fileUri: string;
}

function suggestTitle(
  fileName: string | null,
  textPreview: string | null,
  kind: EvidenceKind,
): string {
  const title =
    fileName === null
      ? truncateText(textPreview?.split('\n')[0] ?? '', MAX_FIRST_LINE_TITLE_LENGTH)
      : truncateText(splitFileName(fileName).baseName, MAX_TITLE_LENGTH);
  return title.trim() || EVIDENCE_KIND_DISPLAY[kind].label;
}

async function insertUnlessDuplicate(
  dependencies: AppDependencies,
  { pending, fileUri }: CopiedImport,
  { allowDuplicate, ...jobOptions }: CommitOptions,
): Promise<ImportResult> {
  const { database, fileStore } = dependencies;
  const { id, caseId, fileName, details } = pending;
  const sha256 = await fileStore.hashFile(resolveDataPath(fileStore, fileUri));

  async function findDuplicate(executor: SqlExecutor): Promise<ImportResult | undefined> {
    const item = allowDuplicate ? undefined : await findEvidenceByHash(executor, caseId, sha256);
    return item && { status: 'duplicate', item, warningCode: null };
  }

  const duplicate = await findDuplicate(database);
  if (duplicate) {
    return duplicate;
  }
  const { original, derivedData, warningCode } = await inspectOriginal(
    dependencies,
    pending,
    fileUri,
  );
  const dateFields = await suggestOriginalDate(fileStore, pending, original);
  throwIfAborted(jobOptions.signal);

  async function insertItem(transaction: SqlExecutor): Promise<ImportResult> {
    const item: EvidenceItem = {
      ...original,
      ...derivedData.fields,
      ...dateFields,
      id,
      caseId,
      fileName,
      sha256,
      number: await allocateNumber(transaction, caseId, 'evidence'),
      title: details.title ?? suggestTitle(fileName, derivedData.fields.textPreview, original.kind),
      sourceNote: details.sourceNote ?? null,
      tags: await resolveTags(transaction, caseId, details.tags),
      importedAt: pending.startedAt,
    };
    await insertEvidence(transaction, item);
    await insertPassages(transaction, id, derivedData.passages, jobOptions);
    await removePendingImport(transaction, id);
    return { status: 'added', item, warningCode };
  }

  // Another batch can have added the same file since the first check.
  return commitCaseChange(
    dependencies,
    caseId,
    async transaction => (await findDuplicate(transaction)) ?? insertItem(transaction),
  );
}

/** Turns a whole copy into an evidence item, or discards it as a duplicate. */
export async function commitImport(
  dependencies: AppDependencies,
  copiedImport: CopiedImport,
  options: CommitOptions = {},
): Promise<ImportResult> {
  const result = await insertUnlessDuplicate(dependencies, copiedImport, options);
  if (result.status === 'duplicate') {
    await discardImport(dependencies, copiedImport.pending);
  }
  return result;
}
