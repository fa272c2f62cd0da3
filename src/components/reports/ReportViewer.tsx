import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/metrics';
import { ReportSummary } from '../../types/report';
import { resolveDataPath } from '../../utils/paths';
import { formatPageSpan } from '../../utils/reportLabels';
import { PdfPreview } from '../evidence/preview/PdfPreview';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { FailedExhibitsBanner } from './FailedExhibitsBanner';

/** Shows a `ready` report, one volume at a time. Fills its parent. */
export function ReportViewer({ report }: { report: ReportSummary }): ReactNode {
  const { fileStore } = useServices();
  const [volumeIndex, setVolumeIndex] = useState(0);
  const { volumes, failedExhibits } = report;
  const volume = volumes[volumeIndex];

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
              label={`Volume ${index + 1} · p. ${formatPageSpan(firstPageNumber, firstPageNumber + pageCount - 1)}`}
              isSelected={index === volumeIndex}
              onPress={() => setVolumeIndex(index)}
            />
          ))}
        </ChipBar>
      )}
      <PdfPreview
        path={resolveDataPath(fileStore, volume.fileUri)}
        numbering={{ firstPageNumber: volume.firstPageNumber, pageCount: report.pageCount }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
