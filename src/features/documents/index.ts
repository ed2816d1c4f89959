export { DocumentRow } from './components/DocumentRow';
export { useDocumentsTab } from './hooks/useDocumentsTab';
export { usePdfPicker } from './hooks/usePdfPicker';
export { prefetchDocuments } from './infrastructure/documentsApi';
export { PdfViewerScreen } from './screens/PdfViewerScreen';
