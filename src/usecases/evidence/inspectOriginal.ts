import { ErrorCode } from '../../constants/errorMessages';
import { getFileTypeByName } from '../../parsers/fileType';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem } from '../../types/evidence';
import { PendingImport } from '../../types/evidenceImport';
import { opensAsConversation } from '../../utils/chatStatus';
import { isTextTooLarge } from '../../utils/evidenceItems';
import { resolveDataPath } from '../../utils/paths';
import { detectChatExport } from '../chat/detectChatExport';
import { createDerivedData, DerivedData, NO_DERIVED_DATA } from './createDerivedData';

// The first kill can be the user closing a slow launch.
const MAX_KILLED_RECOVERY_COUNT = 2;

interface Inspection {
  original: Pick<EvidenceItem, 'kind' | 'mimeType' | 'fileUri' | 'sizeBytes' | 'chatStatus'>;
  derivedData: DerivedData;
  warningCode: ErrorCode | null;
}

function findTextWarning(
  original: Inspection['original'],
  { fields }: DerivedData,
): ErrorCode | null {
  if (isTextTooLarge(original)) {
    return 'textTooLarge';
  }
  return fields.hasUnsupportedEncoding ? 'textEncodingUnsupported' : null;
}

/** Decodes the stored copy at `fileUri` as far as its kind and size allow. */
export async function inspectOriginal(
  dependencies: AppDependencies,
  { source, recoveryCount }: PendingImport,
  fileUri: string,
): Promise<Inspection> {
  const path = resolveDataPath(dependencies.fileStore, fileUri);
  const { kind, mimeType, extension } = getFileTypeByName(fileUri);
  const sizeBytes = await dependencies.fileStore.getFileSize(path);
  const file = { kind, mimeType, fileUri, sizeBytes, chatStatus: null };
  if (recoveryCount >= MAX_KILLED_RECOVERY_COUNT) {
    // A file that crashes a decoder would otherwise do so at every launch.
    return { original: file, derivedData: NO_DERIVED_DATA, warningCode: null };
  }

  const canBeChat = source === 'file' && (kind === 'text' || extension === 'zip');
  const chat = canBeChat ? await detectChatExport(dependencies, path) : null;
  const chatStatus = chat?.chatStatus ?? null;
  const original = { ...file, chatStatus, kind: opensAsConversation(chatStatus) ? 'text' : kind };
  const derivedData = await createDerivedData(dependencies, original);
  return {
    original,
    derivedData,
    warningCode: chat?.limitCode ?? findTextWarning(original, derivedData),
  };
}
