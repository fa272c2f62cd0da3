/** Only spacing and batching use this estimate. Page numbers come from the printed files. */
export function estimateLineCount(text: string, charactersPerLine: number): number {
  return text
    .split('\n')
    .reduce((total, line) => total + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}
