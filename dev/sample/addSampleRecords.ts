import { saveChatDetails } from '../../src/repositories/chatRepository';
import { AppDependencies } from '../../src/types/dependencies';
import { EvidenceItem } from '../../src/types/evidence';
import { ImportRequest } from '../../src/types/evidenceImport';
import { Recording } from '../../src/types/recording';
import { importEvidence } from '../../src/usecases/evidence/importEvidence';
import { importPastedText } from '../../src/usecases/evidence/importPastedText';
import { saveLogEntry } from '../../src/usecases/log/saveLogEntry';
import { createPendingRecording } from '../../src/usecases/recordings/createPendingRecording';
import { editRecording } from '../../src/usecases/recordings/editRecording';
import { finishRecording } from '../../src/usecases/recordings/finishRecording';
import { saveEvent } from '../../src/usecases/timeline/saveEvent';
import { resolveDataPath } from '../../src/utils/paths';
import { registerPickedFile } from '../browser/fileInputPickers';
import { writeFile } from '../browser/opfs';
import { backdateClock } from './backdateClock';
import { buildEventFields, SavedRecords } from './buildEventFields';
import { OWN_SENDER } from './content/chatMessages';
import { createAudio } from './files/audio';
import { SampleCase, SampleEvidence, SampleRecording } from './sampleTypes';

const WAV_FORMAT = { extension: 'wav', mimeType: 'audio/wav' };

async function createContent({ source }: SampleEvidence): Promise<File | string> {
  return 'pastedText' in source
    ? source.pastedText
    : new File([await source.createFile()], source.fileName);
}

async function addEvidence(
  dependencies: AppDependencies,
  request: ImportRequest,
  content: File | string,
): Promise<EvidenceItem> {
  if (typeof content === 'string') {
    return (await importPastedText(dependencies, { ...request, text: content })).item;
  }
  const file = registerPickedFile(content);
  const { item } = await importEvidence(dependencies, { ...request, file });
  await dependencies.pickers.releasePickedFile(file);
  if (item.chatStatus === 'parsed') {
    await saveChatDetails(dependencies.database, item.id, { ownSender: OWN_SENDER });
  }
  return item;
}

async function addRecording(
  dependencies: AppDependencies,
  caseId: string,
  { title, notes, durationSeconds }: SampleRecording,
): Promise<Pick<Recording, 'id' | 'recordedDate'>> {
  const audioRecorder = { ...dependencies.audioRecorder, format: WAV_FORMAT };
  const recording = await createPendingRecording({ ...dependencies, audioRecorder }, caseId);
  await writeFile(
    resolveDataPath(dependencies.fileStore, recording.fileUri),
    createAudio(durationSeconds),
  );
  await finishRecording(dependencies, {
    ...recording,
    durationMs: durationSeconds * 1000,
    isInterrupted: false,
  });
  await editRecording(dependencies, {
    caseId,
    recordingId: recording.id,
    fields: { title, notes },
  });
  return recording;
}

export async function addSampleRecords(
  dependencies: AppDependencies,
  caseId: string,
  sample: SampleCase,
): Promise<void> {
  const records: SavedRecords = { evidence: [], recordings: [], logEntries: [] };
  // Generation starts first, so that the video is recorded while other records are saved.
  const contents = sample.evidence.map(createContent);
  for (const recording of sample.recordings) {
    const backdated = backdateClock(dependencies, recording.date, recording.time);
    records.recordings.push(await addRecording(backdated, caseId, recording));
  }
  for (const fields of sample.logEntries) {
    const backdated = backdateClock(dependencies, fields.date);
    records.logEntries.push(await saveLogEntry(backdated, { caseId, fields }));
  }
  for (const [index, { title, originalDate, sourceNote, tags }] of sample.evidence.entries()) {
    const backdated = backdateClock(dependencies, originalDate);
    const request = { caseId, details: { title, originalDate, sourceNote, tags } };
    records.evidence.push(await addEvidence(backdated, request, await contents[index]));
  }
  for (const event of sample.events) {
    const backdated = backdateClock(dependencies, event.date);
    await saveEvent(backdated, { caseId, fields: buildEventFields(event, records) });
  }
}
