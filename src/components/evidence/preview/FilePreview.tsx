import { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { EvidenceKind } from '../../../types/evidence';
import { AudioPlayer } from '../../audio/AudioPlayer';
import { Icon } from '../../ui/Icon';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { TextFilePreview } from './TextFilePreview';
import { UnsupportedFileNotice } from './UnsupportedFileNotice';
import { VideoPreview } from './VideoPreview';

interface FilePreviewProps {
  kind: EvidenceKind;
  /** Absolute. */
  path: string;
  /** Read by screen readers. */
  fileName: string;
}

/** Shows a file of any kind. It fills its parent. */
export function FilePreview({ kind, path, fileName }: FilePreviewProps): ReactNode {
  switch (kind) {
    case 'image':
      return <ImagePreview key={path} path={path} label={fileName} />;
    case 'video':
      return <VideoPreview key={path} path={path} />;
    case 'pdf':
      return <PdfPreview path={path} />;
    case 'audio':
      return (
        <ScrollView bounces={false} contentContainerStyle={styles.audio}>
          <Icon name="waveform" size={64} color="primary" />
          <AudioPlayer key={path} path={path} />
        </ScrollView>
      );
    case 'text':
      return <TextFilePreview key={path} path={path} />;
    case 'file':
      return <UnsupportedFileNotice kind="file" />;
  }
}

const styles = StyleSheet.create({
  audio: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
