import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../application/ports';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});

export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      style={styles.document}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}
