import { listEvidenceByIds } from '../../repositories/evidenceRepository';
import { listRecordings } from '../../repositories/recordingRepository';
import { getReport } from '../../repositories/reportRepository';
import { ItemProblem, OriginalFile, OriginalsPlan } from '../../types/backup';
import { AppDependencies } from '../../types/dependencies';
import { ListedItem } from '../../types/report';
import { splitFileName, toSafeFileName } from '../../utils/fileNames';
import { formatEvidenceLabel, formatRecordingLabel } from '../../utils/itemLabels';
import { getVolumeFileName } from '../../utils/reportFileNames';

interface StoredOriginal {
  id: string;
  fileUri: string;
  sizeBytes: number;
  sha256: string;
}

/** Names each file by the title that the report printed, so that the two can be matched. */
function matchListedItems(
  listedItems: ListedItem[],
  records: StoredOriginal[],
  formatLabel: (item: ListedItem) => string,
): { files: OriginalFile[]; deletedItems: ItemProblem[] } {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const files: OriginalFile[] = [];
  const deletedItems: ItemProblem[] = [];

  for (const listedItem of listedItems) {
    const label = formatLabel(listedItem);
    const record = recordsById.get(listedItem.id);
    if (record === undefined) {
      deletedItems.push({ kind: 'deleted', label });
      continue;
    }
    const { fileUri, sizeBytes, sha256 } = record;
    // iOS decomposes the names that it writes, and SHA256SUMS must hold the same bytes.
    const fileName = toSafeFileName(label.normalize('NFD') + splitFileName(fileUri).extension);
    files.push({ label, fileUri, fileName, sizeBytes, sha256 });
  }
  return { files, deletedItems };
}

/** Lists the files that "Share with original files" puts into its ZIP file. */
export async function planOriginals(
  { database }: AppDependencies,
  reportId: string,
): Promise<OriginalsPlan> {
  const report = await getReport(database, reportId);
  const evidenceIds = report.listedEvidence.map(item => item.id);
  const evidence = matchListedItems(
    report.listedEvidence,
    await listEvidenceByIds(database, evidenceIds),
    formatEvidenceLabel,
  );
  const recordings = matchListedItems(
    report.listedRecordings,
    await listRecordings(database, report.caseId),
    formatRecordingLabel,
  );
  const volumes = report.volumes.map(({ fileUri, sizeBytes }, volumeIndex) => {
    const fileName = getVolumeFileName(report, volumeIndex);
    return { label: fileName, fileUri, fileName, sizeBytes, sha256: null };
  });

  return {
    volumes,
    evidence: evidence.files,
    recordings: recordings.files,
    deletedItems: [...evidence.deletedItems, ...recordings.deletedItems],
  };
}

export function listPlannedFiles({ volumes, evidence, recordings }: OriginalsPlan): OriginalFile[] {
  return [...volumes, ...evidence, ...recordings];
}
