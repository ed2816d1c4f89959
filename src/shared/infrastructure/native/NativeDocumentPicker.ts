import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  DocumentType,
  FileSystem,
  PickedDocument,
} from '../../application/ports';
import { convertUriToPath } from './fileUris';

const FILE_TYPES: Record<DocumentType, string[]> = {
  pdf: [types.pdf],
  // `types.csv` is an array on Android and a string on iOS.
  spreadsheet: [types.csv, types.xlsx].flat(),
};

const DEFAULT_FILE_NAMES: Record<DocumentType, string> = {
  pdf: 'Document.pdf',
  spreadsheet: 'Spreadsheet',
};

async function openPicker(type: DocumentType): Promise<DocumentPickerResponse | null> {
  try {
    const [selection] = await pick({ mode: 'import', type: FILE_TYPES[type] });
    return selection;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export class NativeDocumentPicker implements DocumentPicker {
  constructor(private readonly fileSystem: FileSystem) {}

  async pickDocument(type: DocumentType): Promise<PickedDocument | null> {
    const selection = await openPicker(type);
    if (!selection) {
      return null;
    }
    // Each call copies into a new directory. The provider's name is untrusted, so it stays out of
    // the path.
    const [localCopy] = await keepLocalCopy({
      files: [{ uri: selection.uri, fileName: DEFAULT_FILE_NAMES[type] }],
      destination: 'cachesDirectory',
    });
    if (localCopy.status === 'error') {
      throw new Error(`keepLocalCopy failed for uri=${selection.uri}: ${localCopy.copyError}`);
    }
    const path = convertUriToPath(localCopy.localUri);
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes === null) {
      throw new Error(`keepLocalCopy wrote no file at path=${path}`);
    }
    return { path, fileName: selection.name ?? DEFAULT_FILE_NAMES[type], sizeBytes };
  }
}
