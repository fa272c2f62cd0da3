import { ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, GalleryRefType } from 'react-native-zoom-toolkit';
import { useGetEvidenceQuery } from '../../../store/evidenceApi';
import { spacing } from '../../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { StoredImage } from '../../ui/StoredImage';
import { getKindDisplay } from '../evidenceDisplay';
import { MAX_ZOOM_SCALE, ZOOMABLE_IMAGE_PROPS } from '../preview/ImagePreview';
import { MeasuredView, Size } from '../preview/MeasuredView';

interface EvidenceGalleryProps {
  /** Read when the gallery mounts. Give it a new key for a different list. */
  evidenceIds: string[];
  index: number;
  onIndexChange(index: number): void;
  onTap(): void;
}

/** Pinch zoom on the current image, and a swipe to the items beside it. */
export function EvidenceGallery({
  evidenceIds,
  index,
  onIndexChange,
  onTap,
}: EvidenceGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  // Gallery keeps its first onIndexChange callback, in which `index` would be stale.
  const shownIndex = useRef(index);

  useEffect(() => {
    if (index !== shownIndex.current) {
      shownIndex.current = index;
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  function handleIndexChange(galleryIndex: number): void {
    if (galleryIndex !== shownIndex.current) {
      shownIndex.current = galleryIndex;
      onIndexChange(galleryIndex);
    }
  }

  return (
    <MeasuredView>
      {size => (
        <Gallery
          ref={galleryRef}
          data={evidenceIds}
          initialIndex={index}
          windowSize={3}
          gap={spacing.lg}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          keyExtractor={evidenceId => evidenceId}
          renderItem={(evidenceId, pageIndex) => (
            <GalleryPage evidenceId={evidenceId} size={size} isCurrent={pageIndex === index} />
          )}
          onIndexChange={handleIndexChange}
          onTap={onTap}
        />
      )}
    </MeasuredView>
  );
}

interface GalleryPageProps {
  evidenceId: string;
  size: Size;
  isCurrent: boolean;
}

function GalleryPage({ evidenceId, size, isCurrent }: GalleryPageProps): ReactNode {
  const { currentData: item } = useGetEvidenceQuery(evidenceId);
  if (item === undefined) {
    return null;
  }
  const { reportImageUri, reportImageWidth, reportImageHeight } = item;
  if (reportImageUri === null || reportImageWidth === null || reportImageHeight === null) {
    return <Icon name={getKindDisplay(item).icon} size={64} color="primary" />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={item.title}
      aria-hidden={!isCurrent}
      style={fitContainer(reportImageWidth / reportImageHeight, size)}
    >
      {/* The small copy shows at once. Only the current page decodes its original over it. */}
      <StoredImage fileUri={reportImageUri} style={styles.layer} />
      {isCurrent && (
        <StoredImage {...ZOOMABLE_IMAGE_PROPS} fileUri={item.fileUri} style={styles.layer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
});
