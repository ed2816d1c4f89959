import { MAX_FILE_BYTES, MAX_FILE_NAME_LENGTH, PDF_SIGNATURE } from '@kosmark/domain';
import type { FileSystem, PickedDocument } from '../../../shared/application/ports';
import { useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { useToast } from '../../../shared/ui';

async function findRefusalMessage(
  fileSystem: FileSystem,
  { path, fileName, sizeBytes }: PickedDocument,
): Promise<string | null> {
  if (sizeBytes > MAX_FILE_BYTES) {
    return `${fileName} is larger than 10 MB. Choose a smaller PDF.`;
  }
  const header = await fileSystem.readFileHeader(path, PDF_SIGNATURE.length);
  return header === PDF_SIGNATURE ? null : `${fileName} is not a PDF. Choose a PDF file.`;
}

/** The function resolves null when the user cancels, or after telling them why a file is refused. */
export function usePdfPicker(): () => Promise<PickedDocument | null> {
  const { documentPicker, fileSystem } = useService(DEVICE_ADAPTERS);
  const showToast = useToast();

  return async function pickPdf() {
    try {
      const document = await documentPicker.pickDocument('pdf');
      const refusalMessage = document && (await findRefusalMessage(fileSystem, document));
      if (refusalMessage) {
        await fileSystem.removePath(document.path);
        showToast(refusalMessage, 'error');
        return null;
      }
      return document && { ...document, fileName: document.fileName.slice(-MAX_FILE_NAME_LENGTH) };
    } catch {
      showToast('The file could not be opened. Check the free space on this phone.', 'error');
      return null;
    }
  };
}
