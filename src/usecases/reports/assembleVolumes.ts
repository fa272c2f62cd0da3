import { countPages, planVolumes } from '../../reports/pagination';
import { appendPart, createVolumeDraft, serializeVolume } from '../../reports/pdf/volumeBuilder';
import { VolumePart, VolumePlan } from '../../reports/types';
import { ReportVolume } from '../../types/report';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { Generation } from './generation';

export interface VolumeFile extends Omit<ReportVolume, 'fileUri'> {
  /** Inside the working directory. */
  path: string;
}

export interface Assembly {
  /** Incomplete unless `failedEvidenceIds` is empty. */
  volumeFiles: VolumeFile[];
  failedEvidenceIds: string[];
}

/** Adds its outcome to `assembly`. Only one volume is in memory at a time. */
async function assembleVolume(
  { fileStore, layout, signal, startStep, workingDirectory }: Generation,
  plan: VolumePlan,
  totals: { pageCount: number; volumeCount: number },
  assembly: Assembly,
): Promise<void> {
  const { number, firstPageNumber, parts } = plan;
  const draft = await createVolumeDraft(layout);
  let pageIndex = firstPageNumber - 1;
  for (const part of parts) {
    await startStep('assembly', pageIndex, totals.pageCount);
    pageIndex += part.pageCount;
    try {
      await appendPart(draft, part, fileStore, signal);
    } catch (error) {
      if (part.exhibit === null) {
        throw error;
      }
      assembly.failedEvidenceIds.push(part.exhibit.evidenceId);
    }
  }

  if (assembly.failedEvidenceIds.length === 0) {
    const path = `${workingDirectory}/volume-${number}.pdf`;
    const bytes = await serializeVolume(draft, plan, totals);
    await fileStore.writeBytes(path, bytes);
    const pageCount = countPages(parts);
    assembly.volumeFiles.push({ path, firstPageNumber, pageCount, sizeBytes: bytes.length });
  }
}

/** Continues past an exhibit that fails, so that one pass finds all of them. */
export async function assembleVolumes(
  generation: Generation,
  parts: VolumePart[],
): Promise<Assembly> {
  const requiredBytes = parts.reduce((total, part) => total + part.sizeBytes, 0);
  await assertFreeSpace(generation.fileStore, requiredBytes);

  const plans = planVolumes(parts);
  const totals = { pageCount: countPages(parts), volumeCount: plans.length };
  const assembly: Assembly = { volumeFiles: [], failedEvidenceIds: [] };
  for (const plan of plans) {
    await assembleVolume(generation, plan, totals, assembly);
  }
  return assembly;
}
