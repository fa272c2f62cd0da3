import { ExhibitFailures, ReportContent } from '../../reports/types';
import { listVolumeParts } from '../../reports/volumeParts';
import { assembleVolumes, VolumeFile } from './assembleVolumes';
import { Generation } from './generation';
import { prepareExhibits } from './prepareExhibits';
import { printExhibitHeaders } from './printExhibitHeaders';
import { printFrontSections } from './printFrontSections';

export interface Composition {
  content: ReportContent;
  failures: ExhibitFailures;
  volumeFiles: VolumeFile[];
}

/** Turns `content` into finished volumes in the working directory. */
export async function composeReport(
  generation: Generation,
  content: ReportContent,
): Promise<Composition> {
  const { exhibits, failures } = await prepareExhibits(generation, content);
  const labeledExhibits = await printExhibitHeaders(generation, exhibits);

  // An exhibit that fails in assembly shifts every later page, so numbering is repeated without it.
  for (;;) {
    const attached = labeledExhibits.filter(({ item }) => !failures.has(item.id));
    const sections = await printFrontSections(generation, content, attached, failures);
    const parts = listVolumeParts(sections, attached);
    const { volumeFiles, failedEvidenceIds } = await assembleVolumes(generation, parts);
    if (failedEvidenceIds.length === 0) {
      return { content, failures, volumeFiles };
    }
    failedEvidenceIds.forEach(evidenceId => failures.set(evidenceId, 'damaged'));
  }
}
