import { ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { spacing } from '../../../theme/metrics';
import { formatInteger } from '../../../utils/format';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { usePrompt } from '../../ui/OverlayProvider';
import { PdfPasswordDialog } from './PdfPasswordDialog';
import { PreviewNotice } from './PreviewNotice';
import { UnsupportedFileNotice } from './UnsupportedFileNotice';

interface PdfPreviewProps {
  /** Absolute. */
  path: string;
  /** For one volume of a longer document. */
  numbering?: { firstPageNumber: number; pageCount: number };
}

/** Fills its parent. */
export function PdfPreview(props: PdfPreviewProps): ReactNode {
  return <PdfDocument key={props.path} {...props} />;
}

function PdfDocument({ path, numbering }: PdfPreviewProps): ReactNode {
  const { fileStore, views } = useServices();
  const { colors } = useTheme();
  const showPrompt = usePrompt();
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<'passwordRequired' | 'unreadable' | null>(null);
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const shownPageNumber = (numbering?.firstPageNumber ?? 1) + pageNumber - 1;
  const shownPageCount = numbering?.pageCount ?? pageCount;

  async function requestPassword(): Promise<void> {
    const enteredPassword = await showPrompt<string>(close => (
      <PdfPasswordDialog onClose={close} />
    ));
    if (enteredPassword) {
      setPassword(enteredPassword);
      setFailure(null);
    }
  }

  if (failure === 'passwordRequired') {
    return (
      <PreviewNotice
        icon="file-lock-outline"
        title={password === undefined ? 'This PDF needs a password' : 'That password did not work'}
      >
        <Button label="Enter password" onPress={requestPassword} />
      </PreviewNotice>
    );
  }
  if (failure === 'unreadable') {
    return <UnsupportedFileNotice kind="pdf" />;
  }
  return (
    <View style={styles.container}>
      <views.PdfView
        url={fileStore.getFileUrl(path)}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setFailure}
      />
      {pageCount === 0 ? (
        <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
      ) : (
        <View style={styles.pageLabel}>
          <Badge
            tone="overlay"
            label={`Page ${formatInteger(shownPageNumber)} of ${formatInteger(shownPageCount)}`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { position: 'absolute', inset: 0 },
  pageLabel: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
