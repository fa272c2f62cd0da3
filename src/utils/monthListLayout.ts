import { MonthCount } from '../types/paging';

export interface MonthListLayout {
  /** A month's header, followed by the row indices of that month. */
  items: (MonthCount | number)[];
  /** The index in `items` of each month's header. */
  headerIndices: number[];
}

export function buildMonthListLayout(months: MonthCount[]): MonthListLayout {
  const layout: MonthListLayout = { items: [], headerIndices: [] };
  let firstRowIndex = 0;
  for (const month of months) {
    layout.headerIndices.push(layout.items.length);
    layout.items.push(month);
    for (let offset = 0; offset < month.rowCount; offset += 1) {
      layout.items.push(firstRowIndex + offset);
    }
    firstRowIndex += month.rowCount;
  }
  return layout;
}

export function isYearGroup(month: MonthCount['month']): boolean {
  return !month.includes('-');
}
