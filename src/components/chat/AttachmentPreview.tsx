import { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getEntryFileName } from '../../parsers/chat/archiveEntries';
import { getFileTypeByName } from '../../parsers/fileType';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { useExtractedEntry } from './useExtractedEntry';

interface AttachmentPreviewProps {
  /** The chat's ZIP, relative to the data directory. */
  fileUri: string;
  entryName: string;
}

export function AttachmentPreview(props: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { kind } = getFileTypeByName(props.entryName);
  if (kind === 'image') {
    // The key stops a recycled row from showing its previous photo under another sender.
    return <PhotoPreview key={props.entryName} {...props} />;
  }
  const { icon, label } = EVIDENCE_KIND_DISPLAY[kind];
  return (
    <Row gap="md" style={styles.file}>
      <IconTile icon={icon} />
      <View style={styles.fileLabels}>
        <AppText variant="smallMedium" numberOfLines={2}>
          {getEntryFileName(props.entryName)}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textTertiary" />
    </Row>
  );
}

function PhotoPreview({ fileUri, entryName }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  const { data: entry } = useExtractedEntry(fileUri, entryName);
  return (
    <View role="img" aria-label="Photo" style={styles.photo}>
      <Icon name="image-outline" size={32} color="textTertiary" />
      {entry && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: fileStore.getFileUrl(entry.path) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  file: { paddingVertical: spacing.xs },
  fileLabels: { flexGrow: 1, flexShrink: 1 },
  photo: {
    width: 240,
    maxWidth: '100%',
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
