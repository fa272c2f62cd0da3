import { estimateLineCount } from './estimateLineCount';
import { markup, Markup, MarkupValue } from './markup';

// Android aborts a print call after 30 s, so a long table is printed in batches.
export const MAX_ROWS_PER_PRINT = 500;
const MAX_LINES_PER_PRINT = 4000;

/** A taller row may continue on the next page instead of leaving a large gap above it. */
const MAX_SHORT_ROW_LINES = 15;
const CHARACTERS_PER_LINE = 50;

export interface Column {
  label: string;
  /** In points. The one column without a width takes the remaining space. */
  width?: number;
}

export interface TableRow extends Markup {
  estimatedLineCount: number;
}

function estimateCellLineCount({ html }: Markup): number {
  const text = html.replace(/<\/div>/g, '\n').replace(/<[^>]*>/g, '');
  return estimateLineCount(text.trimEnd(), CHARACTERS_PER_LINE);
}

export function renderRow(values: MarkupValue[]): TableRow {
  const cells = values.map(value => markup`<td>${value}</td>`);
  const estimatedLineCount = Math.max(...cells.map(estimateCellLineCount));
  const className = estimatedLineCount <= MAX_SHORT_ROW_LINES && 'short';
  return { ...markup`<tr class="${className}">${cells}</tr>`, estimatedLineCount };
}

export function renderTable(columns: Column[], rows: Markup[]): Markup {
  const headings = columns.map(
    ({ label, width }) => markup`<th style="width: ${width ? `${width}pt` : 'auto'}">${label}</th>`,
  );
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

/** Returns the rows of each print call. */
export function splitIntoBatches(rows: TableRow[]): TableRow[][] {
  const batches: TableRow[][] = [];
  let remainingLineCount = 0;
  for (const row of rows) {
    if (
      row.estimatedLineCount > remainingLineCount ||
      batches[batches.length - 1].length === MAX_ROWS_PER_PRINT
    ) {
      batches.push([]);
      remainingLineCount = MAX_LINES_PER_PRINT;
    }
    batches[batches.length - 1].push(row);
    remainingLineCount -= row.estimatedLineCount;
  }
  return batches;
}

/** Returns the body of each print call, and none for a section without rows. */
export function renderTableSection(title: string, columns: Column[], rows: TableRow[]): Markup[] {
  return splitIntoBatches(rows).map(
    (batch, index) =>
      markup`<h2>${title}${index > 0 && ' (continued)'}</h2>${renderTable(columns, batch)}`,
  );
}
