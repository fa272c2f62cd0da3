import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { getChatSummary } from '../../src/repositories/chatMessageRepository';
import { ChatSummary, DateOrder } from '../../src/types/chat';
import { AppDependencies } from '../../src/types/dependencies';
import { EvidenceItem } from '../../src/types/evidence';
import { indexChatExport } from '../../src/usecases/chat/indexChatExport';
import { importEvidence } from '../../src/usecases/evidence/importEvidence';
import { opensAsConversation } from '../../src/utils/chatStatus';
import { AppError, getUserMessage } from '../../src/utils/errors';
import { toPickedFile } from '../../test/fakes/fakePickers';

type ImportedFields = Pick<EvidenceItem, 'kind' | 'sha256' | 'originalDate'> & Partial<ChatSummary>;
export type InputLine = { fileName: string } & (ImportedFields | { error: string });

interface InputRequest {
  caseId: string;
  path: string;
  dateOrder?: DateOrder;
}

export function describeError(error: unknown): string {
  return error instanceof Error && !(error instanceof AppError)
    ? error.message
    : getUserMessage(error);
}

async function readChatSummary(
  dependencies: AppDependencies,
  { id: evidenceId, chatStatus }: EvidenceItem,
  dateOrder: DateOrder | undefined,
): Promise<ChatSummary> {
  const status =
    chatStatus === 'parsed'
      ? chatStatus
      : await indexChatExport(dependencies, { evidenceId, dateOrder });
  if (status === 'ambiguousDateOrder') {
    throw new Error('The date order is ambiguous. Pass --date-order dmy or --date-order mdy.');
  }
  return getChatSummary(dependencies.database, evidenceId);
}

async function importFile(
  dependencies: AppDependencies,
  { caseId, path, dateOrder }: InputRequest,
): Promise<ImportedFields> {
  if (!(await stat(path)).isFile()) {
    throw new Error(`${path} is not a regular file`);
  }
  const file = toPickedFile(path);
  const { item } = await importEvidence(dependencies, { caseId, file, allowDuplicate: true });
  const { kind, sha256, originalDate } = item;
  const chatSummary =
    opensAsConversation(item.chatStatus) && (await readChatSummary(dependencies, item, dateOrder));
  return { kind, sha256, originalDate, ...chatSummary };
}

/** Never rejects: a failure becomes the line's `error`. */
export async function importInput(
  dependencies: AppDependencies,
  request: InputRequest,
): Promise<InputLine> {
  const fileName = basename(request.path);
  try {
    return { fileName, ...(await importFile(dependencies, request)) };
  } catch (error) {
    return { fileName, error: describeError(error) };
  }
}
