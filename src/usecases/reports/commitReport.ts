import { countPages } from '../../reports/pagination';
import {
  insertPendingDeletion,
  removePendingDeletion,
} from '../../repositories/pendingDeletionRepository';
import { updateReport } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { ListedItem, Report, ReportVolume } from '../../types/report';
import { FileStore } from '../../types/services/storage';
import { getRecordDirectoryUri, resolveDataPath } from '../../utils/paths';
import { commitCaseChange } from '../cases/commitCaseChange';
import { finishPendingDeletions } from '../files/finishPendingDeletions';
import { VolumeFile } from './assembleVolumes';
import { Composition } from './composeReport';

function toListedItem({ id, number, title }: ListedItem): ListedItem {
  return { id, number, title };
}

async function moveVolumes(
  fileStore: FileStore,
  volumeFiles: VolumeFile[],
  directoryUri: string,
): Promise<ReportVolume[]> {
  await fileStore.createDirectory(resolveDataPath(fileStore, directoryUri));
  const volumes: ReportVolume[] = [];
  for (const { path, ...volume } of volumeFiles) {
    const fileUri = `${directoryUri}/volume-${volumes.length + 1}.pdf`;
    await fileStore.movePath(path, resolveDataPath(fileStore, fileUri));
    volumes.push({ ...volume, fileUri });
  }
  return volumes;
}

/** Moves the volumes into the report's directory and marks it `ready`, or leaves no file there. */
export async function commitReport(
  dependencies: AppDependencies,
  report: Report,
  { content, failures, volumeFiles }: Composition,
): Promise<void> {
  const directoryUri = getRecordDirectoryUri('reports', report);
  await insertPendingDeletion(dependencies.database, directoryUri);
  try {
    const volumes = await moveVolumes(dependencies.fileStore, volumeFiles, directoryUri);
    await commitCaseChange(dependencies, report.caseId, async transaction => {
      await updateReport(transaction, report.id, {
        status: 'ready',
        volumes,
        pageCount: countPages(volumes),
        sizeBytes: volumes.reduce((total, volume) => total + volume.sizeBytes, 0),
        listedEvidence: content.evidence.map(toListedItem),
        listedRecordings: content.recordings.map(toListedItem),
        failedExhibits: content.evidence.flatMap(item => {
          const reason = failures.get(item.id);
          return reason ? { ...toListedItem(item), reason } : [];
        }),
      });
      await removePendingDeletion(transaction, directoryUri);
    });
  } catch (error) {
    await finishPendingDeletions(dependencies, [directoryUri]);
    throw error;
  }
}
