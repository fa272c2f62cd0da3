import { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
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
      <AppText variant="bodyMedium" style={styles.fileLabel}>
        {label}
      </AppText>
      <Icon name="chevron-right" color="textTertiary" />
    </Row>
  );
}

function PhotoPreview({ fileUri, entryName }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  const { data: entry } = useExtractedEntry(fileUri, entryName);
  return (
    <View style={styles.photo}>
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
  fileLabel: { flexGrow: 1 },
  photo: {
    minWidth: 160,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
