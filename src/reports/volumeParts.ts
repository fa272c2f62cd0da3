import { SECTION_TITLES } from '../constants/reports';
import { formatEvidenceNumber } from '../utils/format';
import { LabeledExhibit, PrintedSection, VolumePart } from './types';

function listSectionParts({ name, parts }: PrintedSection): VolumePart[] {
  const title = name === 'cover' ? 'Cover' : SECTION_TITLES[name];
  return parts.map((part, index) => ({
    ...part,
    bookmarkTitle: index === 0 ? title : null,
    exhibit: null,
  }));
}

function listExhibitParts({ item, parts, headerPage }: LabeledExhibit): VolumePart[] {
  const title = `${formatEvidenceNumber(item.number)} ${item.title}`;
  return parts.map((part, index) => ({
    ...part,
    sizeBytes: part.sizeBytes + headerPage.sizeBytes,
    bookmarkTitle: index === 0 ? title : null,
    exhibit: { evidenceId: item.id, headerPage },
  }));
}

/** Returns every part of the report in page order. */
export function listVolumeParts(
  sections: PrintedSection[],
  exhibits: LabeledExhibit[],
): VolumePart[] {
  return [...sections.flatMap(listSectionParts), ...exhibits.flatMap(listExhibitParts)];
}
