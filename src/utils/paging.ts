import { PageRange } from '../types/paging';

export const PAGE_SIZE = 30;
/** SQLite reads a negative LIMIT as no limit. */
export const ALL_ROWS: PageRange = { offset: 0, limit: -1 };

/** Returns the page that holds the list's row at `rowIndex`. */
export function getPageRange(rowIndex: number): PageRange {
  return { offset: rowIndex - (rowIndex % PAGE_SIZE), limit: PAGE_SIZE };
}

export function getPageRow<Row>(page: Row[] | undefined, rowIndex: number): Row | undefined {
  return page?.[rowIndex % PAGE_SIZE];
}
