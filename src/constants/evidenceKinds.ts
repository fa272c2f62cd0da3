import { EvidenceKind } from '../types/evidence';

export const EVIDENCE_KIND_DISPLAY = {
  image: { label: 'Photo', filterLabel: 'Photos', icon: 'image-outline' },
  video: { label: 'Video', filterLabel: 'Videos', icon: 'video-outline' },
  pdf: { label: 'PDF', filterLabel: 'PDFs', icon: 'file-pdf-box' },
  audio: { label: 'Audio', filterLabel: 'Audio', icon: 'waveform' },
  text: { label: 'Text', filterLabel: 'Text', icon: 'text' },
  file: { label: 'File', filterLabel: 'Other files', icon: 'file-outline' },
} as const satisfies Record<EvidenceKind, { label: string; filterLabel: string; icon: string }>;
