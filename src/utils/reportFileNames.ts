import { Report } from '../types/report';
import { toLocalDate } from './dates';

/** Holds no names, because a file name shows in mail, chat and download lists. */
export function getVolumeFileName(
  { createdAt, volumes }: Pick<Report, 'createdAt' | 'volumes'>,
  volumeIndex: number,
): string {
  const baseName = `Report ${toLocalDate(createdAt)}`;
  if (volumes.length === 1) {
    return `${baseName}.pdf`;
  }
  const { firstPageNumber, pageCount } = volumes[volumeIndex];
  const lastPageNumber = firstPageNumber + pageCount - 1;
  return `${baseName} volume ${volumeIndex + 1} pages ${firstPageNumber}-${lastPageNumber}.pdf`;
}
