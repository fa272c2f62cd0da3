import { formatEvidenceNumber, formatRecordingNumber } from './format';

interface NumberedItem {
  number: number;
  title: string;
}

/** For example `E-4 Bank statement`. */
export function formatEvidenceLabel({ number, title }: NumberedItem): string {
  return `${formatEvidenceNumber(number)} ${title}`;
}

export function formatRecordingLabel({ number, title }: NumberedItem): string {
  return `${formatRecordingNumber(number)} ${title}`;
}
