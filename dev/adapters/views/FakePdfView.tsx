import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/shared/application/ports';

/** Reports a document of one page. Simulate a damaged file with `fireEvent(view, 'error')`. */
export function FakePdfView({ uri, onPageChange }: PdfViewProps): ReactElement {
  const reportFirstPage = useEffectEvent(() => onPageChange(1, 1));
  useEffect(() => {
    reportFirstPage();
  }, [uri]);

  return <View testID="pdf-view" accessibilityValue={{ text: uri }} />;
}
