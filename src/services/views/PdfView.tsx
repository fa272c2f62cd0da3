import { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfViewProps } from '../../types/services/views';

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
      renderActivityIndicator={() => <ActivityIndicator />}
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
