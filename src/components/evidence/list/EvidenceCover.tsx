import { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/metrics';
import { EvidenceItem } from '../../../types/evidence';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { StoredImage } from '../../ui/StoredImage';
import { CoverDrawing } from './CoverDrawing';

/** A thumbnail, the opening words or a drawing. Its parent must center its children. */
export function EvidenceCover({ item }: { item: EvidenceItem }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  if (item.thumbnailUri !== null) {
    return (
      <>
        <StoredImage fileUri={item.thumbnailUri} style={styles.layer} />
        {item.kind === 'video' && (
          <View style={styles.playMark}>
            <Icon name="play" size={24} color="onMediaOverlay" />
          </View>
        )}
      </>
    );
  }
  if (item.textPreview) {
    // The top padding clears the number badge, which grows with the text size.
    return (
      <View style={[styles.layer, styles.text, { paddingTop: spacing.lg * (1 + fontScale) }]}>
        <AppText variant="proseSmall" color="textSecondary" numberOfLines={4}>
          {item.textPreview.replace(/\s+/g, ' ')}
        </AppText>
      </View>
    );
  }
  return <CoverDrawing item={item} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0 },
  text: { paddingHorizontal: spacing.md },
  playMark: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.mediaOverlay },
}));
