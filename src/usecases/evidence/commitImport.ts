import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { getFileTypeByName } from '../../parsers/fileType';
import { allocateNumber } from '../../repositories/caseRepository';
import { insertPassages } from '../../repositories/evidencePassageRepository';
import { findEvidenceByHash, insertEvidence } from '../../repositories/evidenceRepository';
import { removePendingImport } from '../../repositories/pendingImportRepository';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem, EvidenceKind } from '../../types/evidence';
import { ImportResult, PendingImport } from '../../types/evidenceImport';
import { throwIfAborted } from '../../utils/async';
import { splitFileName } from '../../utils/fileNames';
import { resolveDataPath } from '../../utils/paths';
import { MAX_TITLE_LENGTH } from '../../utils/textSchemas';
import { truncateText } from '../../utils/truncateText';
import { commitCaseChange } from '../cases/commitCaseChange';
import { createDerivedData, NO_DERIVED_DATA } from './createDerivedData';
import { discardImport } from './discardImport';
import { resolveTags } from './resolveTags';
import { buildDateFields, suggestOriginalDate } from './suggestOriginalDate';

const MAX_FIRST_LINE_TITLE_LENGTH = 60;

type OriginalFields = Pick<
  EvidenceItem,
  'kind' | 'mimeType' | 'fileUri' | 'sizeBytes' | 'chatStatus'
>;

interface CommitOptions {
  allowDuplicate?: boolean;
  signal?: AbortSignal;
}

async function inspectOriginal(
  dependencies: AppDependencies,
  fileUri: string,
): Promise<OriginalFields> {
  const path = resolveDataPath(dependencies.fileStore, fileUri);
  const { kind, mimeType } = getFileTypeByName(fileUri);
  const sizeBytes = await dependencies.fileStore.getFileSize(path);
  return { kind, mimeType, fileUri, sizeBytes, chatStatus: null };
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

/** Turns the whole copy at `fileUri` into an evidence item, or discards it as a duplicate. */
export async function commitImport(
  dependencies: AppDependencies,
  { pending, fileUri }: { pending: PendingImport; fileUri: string },
  { allowDuplicate, signal }: CommitOptions = {},
): Promise<ImportResult> {
  const { database, fileStore } = dependencies;
  const { id, caseId, fileName, details } = pending;

  const sha256 = await fileStore.hashFile(resolveDataPath(fileStore, fileUri));
  const existingItem = await findEvidenceByHash(database, caseId, sha256);
  if (existingItem && !allowDuplicate) {
    await discardImport(dependencies, pending);
    return { status: 'duplicate', item: existingItem };
  }

  const original = await inspectOriginal(dependencies, fileUri);
  // A file that crashed the decoder in an earlier recovery would crash it at every launch.
  const { fields, passages } =
    pending.recoveryCount > 0 ? NO_DERIVED_DATA : await createDerivedData(dependencies, original);
  const dateFields =
    details.originalDate === undefined
      ? await suggestOriginalDate(fileStore, pending, original)
      : buildDateFields(details.originalDate, 'user');
  throwIfAborted(signal);

  return commitCaseChange(dependencies, caseId, async transaction => {
    const item: EvidenceItem = {
      ...original,
      ...fields,
      ...dateFields,
      id,
      caseId,
      fileName,
      sha256,
      number: await allocateNumber(transaction, caseId, 'evidence'),
      title: details.title ?? suggestTitle(fileName, fields.textPreview, original.kind),
      sourceNote: details.sourceNote ?? null,
      tags: await resolveTags(transaction, caseId, details.tags),
      importedAt: pending.startedAt,
    };
    await insertEvidence(transaction, item);
    await insertPassages(transaction, id, passages);
    await removePendingImport(transaction, id);
    return { status: 'added', item };
  });
}
