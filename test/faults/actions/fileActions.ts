import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getEvidence } from '../../../src/repositories/evidenceRepository';
import { ImportResult } from '../../../src/types/evidenceImport';
import { indexChatExport } from '../../../src/usecases/chat/indexChatExport';
import { importEvidence } from '../../../src/usecases/evidence/importEvidence';
import { importPastedText } from '../../../src/usecases/evidence/importPastedText';
import { startRecordingSession } from '../../../src/usecases/recordings/startRecordingSession';
import { toPickedFile } from '../../fakes/fakePickers';
import { confirmRecord, listConfirmedIds } from '../model';
import { computeSha256, SOURCE_FILE_BUILDERS } from '../sourceFiles';
import { Action, ActionContext } from './action';

const RECORDING_DURATION_MS = 1500;
// Few enough that some imports are duplicates.
const FILE_VARIANT_COUNT = 3;

function confirmImport(
  { model, caseId }: ActionContext,
  { item }: ImportResult,
  bytes: Uint8Array,
) {
  const content = computeSha256(bytes);
  confirmRecord(model, { id: item.id, caseId, table: 'evidence', content });
}

function defineImport(
  fileName: keyof typeof SOURCE_FILE_BUILDERS,
  { isCameraPhoto = false } = {},
): Action {
  return {
    operationCount: 30,
    async performAction(context) {
      const { app, caseId, choice } = context;
      const bytes = await SOURCE_FILE_BUILDERS[fileName](choice % FILE_VARIANT_COUNT);
      // The camera and the iOS pickers hand over a file in the cache.
      const path = join(app.fileStore.cacheDirectory, `${randomUUID()}-${fileName}`);
      writeFileSync(path, bytes);
      const result = await importEvidence(app, {
        caseId,
        isCameraPhoto,
        file: toPickedFile(path),
        details: { tags: ['school'] },
        allowDuplicate: choice % 2 === 0,
      });
      confirmImport(context, result, bytes);
    },
  };
}

async function pasteText(context: ActionContext) {
  const text = `Message ${context.choice}`;
  const result = await importPastedText(context.app, { caseId: context.caseId, text });
  confirmImport(context, result, Buffer.from(text));
}

async function openChats({ app, model, caseId }: ActionContext) {
  for (const evidenceId of listConfirmedIds(model, 'evidence', caseId)) {
    if ((await getEvidence(app.database, evidenceId)).chatStatus === 'pending') {
      await indexChatExport(app, { evidenceId });
    }
  }
}

async function recordAudio({ app, model, caseId, microphone }: ActionContext) {
  const session = startRecordingSession(app, caseId, {
    onSample: () => undefined,
    onStatusChange(status) {
      if (status === 'recording') {
        microphone.captureAudio(RECORDING_DURATION_MS);
        session.stopRecording();
      }
    },
  });
  const { id } = (await session.result).recording;
  confirmRecord(model, { id, caseId, table: 'recordings', content: String(RECORDING_DURATION_MS) });
}

export const FILE_ACTIONS = {
  takePhoto: defineImport('photo.jpg', { isCameraPhoto: true }),
  importImage: defineImport('photo.jpg'),
  importPdf: defineImport('statement.pdf'),
  importVideo: defineImport('video.mp4'),
  importAudio: defineImport('voicemail.m4a'),
  importText: defineImport('letter.txt'),
  importOtherFile: defineImport('accounts.dat'),
  importChatText: defineImport('chat.txt'),
  importChatZip: defineImport('chat.zip'),
  pasteText: { operationCount: 20, performAction: pasteText },
  openChats: { operationCount: 20, performAction: openChats },
  recordAudio: { operationCount: 15, performAction: recordAudio },
} satisfies Record<string, Action>;
