import { ReactNode } from 'react';
import { EVIDENCE_KIND_DISPLAY } from '../../../constants/evidenceKinds';
import { PreviewNotice } from './PreviewNotice';

const TITLES = {
  image: 'This picture cannot be shown here',
  video: 'This video cannot be played here',
  pdf: 'This PDF cannot be shown here',
  file: 'No preview for this kind of file',
};

export function UnsupportedFileNotice({ kind }: { kind: keyof typeof TITLES }): ReactNode {
  return (
    <PreviewNotice
      icon={EVIDENCE_KIND_DISPLAY[kind].icon}
      title={TITLES[kind]}
      message="The file is kept as it was. Another app may be able to open it if you share it."
    />
  );
}
