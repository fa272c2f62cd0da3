import { EvidenceKind } from '../types/evidence';

export const EVIDENCE_KIND_DISPLAY = {
  image: { label: 'Photo', icon: 'image-outline' },
  video: { label: 'Video', icon: 'video-outline' },
  pdf: { label: 'PDF', icon: 'file-pdf-box' },
  audio: { label: 'Audio', icon: 'waveform' },
  text: { label: 'Text', icon: 'text' },
  file: { label: 'File', icon: 'file-outline' },
} as const satisfies Record<EvidenceKind, { label: string; icon: string }>;
