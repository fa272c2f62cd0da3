import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfViewProps } from '../../types/services/views';

const FIT_WIDTH = 0;

export function PdfView({
  url,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // The native view reads the password only when it loads a document.
      key={password}
      source={{ uri: url }}
      password={password}
      style={styles.document}
      fitPolicy={FIT_WIDTH}
      // The default indicator is a download percentage. The caller shows its own.
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={error =>
        onError(String(error).includes('Password required') ? 'passwordRequired' : 'unreadable')
      }
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
