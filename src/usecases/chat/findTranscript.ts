import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_CHAT_TEXT_BYTES } from '../../constants/chatLimits';
import { hasExportName, listTranscriptCandidates } from '../../parsers/chat/archiveEntries';
import { detectExportFormat, SAMPLE_LENGTH } from '../../parsers/chat/exportFormat';
import { AppServices } from '../../types/dependencies';
import { ArchiveEntry } from '../../types/services/archive';
import { FileStore } from '../../types/services/storage';
import { extractChatEntry } from './extractChatEntry';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// A UTF-16 code unit takes at most three bytes, and a byte order mark can precede it.
const SAMPLE_SIZE_BYTES = SAMPLE_LENGTH * 4;
const MAX_CANDIDATE_COUNT = 5;

/** The text of a chat export, with the entries of its ZIP when it has one. */
export interface Transcript {
  /** Null when the text exceeds MAX_CHAT_TEXT_BYTES. */
  text: string | null;
  entries: ArchiveEntry[];
}

async function isZipFile(fileStore: FileStore, path: string): Promise<boolean> {
  const bytes = await fileStore.readBytes(path, { offset: 0, length: ZIP_SIGNATURE.length });
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

async function readTextTranscript(fileStore: FileStore, path: string): Promise<Transcript | null> {
  const sample = await fileStore.readBytes(path, { offset: 0, length: SAMPLE_SIZE_BYTES });
  if (detectExportFormat(legacyHookDecode(sample)) === null) {
    return null;
  }
  if ((await fileStore.getFileSize(path)) > MAX_CHAT_TEXT_BYTES) {
    return { text: null, entries: [] };
  }
  // Unlike decodeText, this keeps the line endings, by which the parser finds copied messages.
  const text = legacyHookDecode(await fileStore.readBytes(path)).replaceAll('\0', '\ufffd');
  return { text, entries: [] };
}

async function readEntryTranscript(
  services: AppServices,
  archivePath: string,
  entry: ArchiveEntry,
): Promise<Transcript | null> {
  if (entry.sizeBytes > MAX_CHAT_TEXT_BYTES) {
    return hasExportName(entry) ? { text: null, entries: [] } : null;
  }
  const extracted = await extractChatEntry(services, { archivePath, entryName: entry.name });
  try {
    return await readTextTranscript(services.fileStore, extracted.path);
  } finally {
    await services.fileStore.deletePath(extracted.outputDirectory);
  }
}

/** Returns null unless the text or ZIP file at `path` holds exactly one chat. */
export async function findTranscript(
  services: AppServices,
  path: string,
): Promise<Transcript | null> {
  if (!(await isZipFile(services.fileStore, path))) {
    return readTextTranscript(services.fileStore, path);
  }
  // A damaged ZIP is still evidence, but not a conversation.
  const entries = await services.archiver.listEntries(path).catch(() => []);
  const candidates = listTranscriptCandidates(entries);
  if (candidates.length > MAX_CANDIDATE_COUNT) {
    return null;
  }
  const transcripts: Transcript[] = [];
  for (const entry of candidates) {
    const transcript = await readEntryTranscript(services, path, entry);
    if (transcript !== null) {
      transcripts.push({ ...transcript, entries });
    }
  }
  return transcripts.length === 1 ? transcripts[0] : null;
}
