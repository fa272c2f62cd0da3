import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/metrics';
import { ReportSummary } from '../../types/report';
import { resolveDataPath } from '../../utils/paths';
import { PdfPreview } from '../evidence/preview/PdfPreview';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { FailedExhibitsBanner } from './FailedExhibitsBanner';

/** Shows a `ready` report, one volume at a time. Fills its parent. */
export function ReportViewer({ report }: { report: ReportSummary }): ReactNode {
  const { fileStore } = useServices();
  const [volumeIndex, setVolumeIndex] = useState(0);
  const { volumes, failedExhibits } = report;

  return (
    <>
      {failedExhibits.length > 0 && (
        <View style={styles.banner}>
          <FailedExhibitsBanner exhibits={failedExhibits} />
        </View>
      )}
      {volumes.length > 1 && (
        <ChipBar>
          {volumes.map(({ fileUri, firstPageNumber, pageCount }, index) => (
            <Chip
              key={fileUri}
              role="radio"
              label={`Volume ${index + 1} · p. ${firstPageNumber}–${firstPageNumber + pageCount - 1}`}
              isSelected={index === volumeIndex}
              onPress={() => setVolumeIndex(index)}
            />
          ))}
        </ChipBar>
      )}
      <PdfPreview path={resolveDataPath(fileStore, volumes[volumeIndex].fileUri)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
