const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** For example `1 event` or `4,812 messages`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as the storage settings of both platforms do. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `m:ss`, rounded to the nearest second. Minutes can exceed 59. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

export function formatEvidenceNumber(number: number): string {
  return `E-${number}`;
}

export function formatRecordingNumber(number: number): string {
  return `R-${number}`;
}

/** Joins the non-empty parts with a middle dot, for example `E-41 · Dec 4, 2026`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
