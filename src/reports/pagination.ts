import {
  Exhibit,
  PageSpan,
  Pagination,
  Part,
  PrintedSection,
  VolumePart,
  VolumePlan,
} from './types';

export const MAX_VOLUME_SIZE_BYTES = 20_000_000;
/** The page object, its footer and its bookmark. */
const PAGE_OVERHEAD_BYTES = 1500;

export function countPages(parts: Pick<Part, 'pageCount'>[]): number {
  return parts.reduce((total, part) => total + part.pageCount, 0);
}

/** Numbers the pages of `sections` and then of `exhibits`, starting at 1. */
export function paginateReport(sections: PrintedSection[], exhibits: Exhibit[]): Pagination {
  let lastPageNumber = 0;

  function allocatePages(parts: Part[]): PageSpan {
    const first = lastPageNumber + 1;
    lastPageNumber += countPages(parts);
    return { first, last: lastPageNumber };
  }

  return {
    sectionPages: new Map(sections.map(({ name, parts }) => [name, allocatePages(parts)])),
    exhibitPages: new Map(exhibits.map(({ item, parts }) => [item.id, allocatePages(parts)])),
  };
}

/** Fills volumes in order. A part is never divided between two volumes. */
export function planVolumes(parts: VolumePart[]): VolumePlan[] {
  const volumes: VolumePlan[] = [];
  let pageNumber = 1;
  let remainingBytes = 0;
  for (const part of parts) {
    const sizeBytes = part.sizeBytes + part.pageCount * PAGE_OVERHEAD_BYTES;
    if (sizeBytes > remainingBytes) {
      volumes.push({ number: volumes.length + 1, firstPageNumber: pageNumber, parts: [] });
      remainingBytes = MAX_VOLUME_SIZE_BYTES;
    }
    volumes[volumes.length - 1].parts.push(part);
    remainingBytes -= sizeBytes;
    pageNumber += part.pageCount;
  }
  return volumes;
}
