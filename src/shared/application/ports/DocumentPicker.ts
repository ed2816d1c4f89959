/** `spreadsheet` is CSV or XLSX. */
export type DocumentType = 'pdf' | 'spreadsheet';

export interface PickedDocument {
  /** Path of a temporary local copy. */
  path: string;
  fileName: string;
  /** Measured on the local copy. */
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. Providers may ignore `type`, so callers check the content. */
  pickDocument(type: DocumentType): Promise<PickedDocument | null>;
}
