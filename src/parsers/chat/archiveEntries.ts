import { ArchiveEntry } from '../../types/services/archive';
import { listAttachmentMarkers, normalizeFileName } from './attachments';

/** The names that iOS and Android give the transcript, in any language. */
const EXPORT_NAME_PATTERNS = [/^_chat\.txt$/i, /(whatsapp|واتساب).*\.txt$/i];
const TEXT_NAME_PATTERN = /\.txt$/i;
// An absolute path, a `..` segment, a NUL, or the metadata that macOS adds to a ZIP.
const IGNORED_NAME_PATTERN = /^([/\\]|[a-z]:[/\\])|(^|[/\\])(\.\.([/\\]|$)|__MACOSX\/|\._)|\0/i;

export function getEntryFileName(entryName: string): string {
  return entryName.slice(entryName.lastIndexOf('/') + 1);
}

/** Only these entries are ever extracted, so none is written outside its output directory. */
function listExtractableEntries(entries: ArchiveEntry[]): ArchiveEntry[] {
  return entries.filter(entry => !entry.isDirectory && !IGNORED_NAME_PATTERN.test(entry.name));
}

export function hasExportName(entry: ArchiveEntry): boolean {
  return EXPORT_NAME_PATTERNS.some(pattern => pattern.test(getEntryFileName(entry.name)));
}

/** Text files can be attachments too, so WhatsApp's own names take precedence. */
export function listTranscriptCandidates(entries: ArchiveEntry[]): ArchiveEntry[] {
  const files = listExtractableEntries(entries);
  const candidateGroups = [...EXPORT_NAME_PATTERNS, TEXT_NAME_PATTERN].map(pattern =>
    files.filter(entry => pattern.test(getEntryFileName(entry.name))),
  );
  return candidateGroups.find(candidates => candidates.length > 0) ?? [];
}

/** Returns a function that gives the name of the entry that a message's text attaches. */
export function createAttachmentFinder(entries: ArchiveEntry[]): (text: string) => string | null {
  const entryNames = new Map(
    listExtractableEntries(entries).map(({ name }) => [
      normalizeFileName(getEntryFileName(name)),
      name,
    ]),
  );
  if (entryNames.size === 0) {
    return () => null;
  }
  return text =>
    listAttachmentMarkers(text)
      .map(marker => entryNames.get(marker.fileName))
      .find(entryName => entryName !== undefined) ?? null;
}
