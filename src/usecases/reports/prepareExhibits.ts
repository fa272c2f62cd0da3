import { ExhibitError } from '../../reports/ExhibitError';
import { getExhibitBox } from '../../reports/pageLayout';
import { MAX_VOLUME_SIZE_BYTES } from '../../reports/pagination';
import { measureImportedPdf } from '../../reports/pdf/appendImportedPdf';
import { countImagePages } from '../../reports/pdf/imageLayout';
import { Exhibit, ExhibitFailures, NumberedEvent, Part, ReportContent } from '../../reports/types';
import { EvidenceItem } from '../../types/evidence';
import { ExhibitFailure, ReportOptions } from '../../types/report';
import { resolveDataPath } from '../../utils/paths';
import { Generation } from './generation';
import { groupEvents } from './groupEvents';
import { printChatExhibit } from './printChatExhibit';
import { printTextExhibit } from './printTextExhibit';

function shouldAttach({ kind }: EvidenceItem, options: ReportOptions): boolean {
  return kind === 'image'
    ? options.embedImages
    : options.attachDocuments && (kind === 'pdf' || kind === 'text');
}

async function measureImage({ fileStore, layout }: Generation, item: EvidenceItem): Promise<Part> {
  const { reportImageUri, reportImageWidth: width, reportImageHeight: height } = item;
  if (reportImageUri === null || width === null || height === null) {
    throw new ExhibitError('undecodable');
  }
  const path = resolveDataPath(fileStore, reportImageUri);
  const pageCount = countImagePages({ width, height }, getExhibitBox(layout));
  return { kind: 'image', path, pageCount, sizeBytes: await fileStore.getFileSize(path) };
}

async function measurePdf(
  { fileStore, layout, signal }: Generation,
  item: EvidenceItem,
): Promise<Part> {
  if (item.sizeBytes > MAX_VOLUME_SIZE_BYTES) {
    throw new ExhibitError('tooLarge');
  }
  const path = resolveDataPath(fileStore, item.fileUri);
  const bytes = await fileStore.readBytes(path);
  const measurements = await measureImportedPdf(bytes, getExhibitBox(layout), signal);
  return { kind: 'importedPdf', path, ...measurements };
}

async function prepareParts(
  generation: Generation,
  item: EvidenceItem,
  citingEvents: NumberedEvent[],
): Promise<Part[]> {
  if (item.kind === 'image') {
    return [await measureImage(generation, item)];
  }
  if (item.kind === 'pdf') {
    return [await measurePdf(generation, item)];
  }
  return item.chatStatus === null
    ? [await printTextExhibit(generation, item)]
    : printChatExhibit(generation, item, citingEvents);
}

function getFailureReason(error: unknown, { kind }: EvidenceItem): ExhibitFailure {
  if (error instanceof ExhibitError) {
    return error.reason;
  }
  return kind === 'text' ? 'unprintable' : 'damaged';
}

/** Counts the pages of every exhibit. An exhibit that fails is recorded and left out. */
export async function prepareExhibits(
  generation: Generation,
  { events, evidence, options }: ReportContent,
): Promise<{ exhibits: Exhibit[]; failures: ExhibitFailures }> {
  const eventsByEvidence = groupEvents(events, event => event.evidenceIds);
  const items = evidence.filter(item => shouldAttach(item, options));
  const exhibits: Exhibit[] = [];
  const failures: ExhibitFailures = new Map();

  for (const [index, item] of items.entries()) {
    await generation.startStep('exhibits', index, items.length);
    const citingEvents = eventsByEvidence.get(item.id) ?? [];
    try {
      const parts = await prepareParts(generation, item, citingEvents);
      if (parts.length > 0) {
        exhibits.push({ item, citingEvents, parts });
      }
    } catch (error) {
      failures.set(item.id, getFailureReason(error, item));
    }
  }
  return { exhibits, failures };
}
