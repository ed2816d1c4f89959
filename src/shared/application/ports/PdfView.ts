/** The view fills its parent. */
export interface PdfViewProps {
  /** A local file, from `FileSystem.getFileUri`. */
  uri: string;
  /** Also called after loading. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}
