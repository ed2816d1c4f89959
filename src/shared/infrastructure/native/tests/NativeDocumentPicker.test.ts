import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeDocumentPicker } from '../NativeDocumentPicker';
import { NativeFileSystem } from '../NativeFileSystem';
import { resetFiles, writeFile } from './blobUtilMock';

jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtilMock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'application/pdf', csv: ['text/csv', 'text/comma-separated-values'], xlsx: 'xlsx' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;
const picker = new NativeDocumentPicker(new NativeFileSystem());

beforeEach(() => {
  resetFiles();
  pickMock.mockResolvedValue([{ uri: 'content://files/7', name: 'Test report.pdf', size: null }]);
  keepLocalCopyMock.mockImplementation(async ({ files: [{ fileName }] }) => {
    writeFile(`/app/cache/local copy/${fileName}`, '%PDF-1.7');
    return [{ status: 'success', localUri: `file:///app/cache/local%20copy/${fileName}` }];
  });
});

describe('NativeDocumentPicker', () => {
  test('resolves the decoded path of the local copy with the original name', async () => {
    expect(await picker.pickDocument('pdf')).toMatchObject({
      path: '/app/cache/local copy/Document.pdf',
      fileName: 'Test report.pdf',
    });
  });

  test('measures the copy when the provider reports a null size', async () => {
    expect((await picker.pickDocument('pdf'))?.sizeBytes).toBe(8);
  });

  test('uses a default name when the provider reports a null name', async () => {
    pickMock.mockResolvedValue([{ uri: 'content://files/7', name: null }]);
    expect((await picker.pickDocument('pdf'))?.fileName).toBe('Document.pdf');
  });

  test('passes the spreadsheet types as a flat list', async () => {
    await picker.pickDocument('spreadsheet');
    expect(pickMock).toHaveBeenLastCalledWith({
      mode: 'import',
      type: ['text/csv', 'text/comma-separated-values', 'xlsx'],
    });
  });

  test('resolves null when the user cancels', async () => {
    pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await picker.pickDocument('pdf')).toBeNull();
  });

  test('rejects for any other picker error', async () => {
    pickMock.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(picker.pickDocument('pdf')).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });

  test('rejects when the copy resolves with an error status', async () => {
    keepLocalCopyMock.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(picker.pickDocument('pdf')).rejects.toThrow(
      'keepLocalCopy failed for uri=content://files/7: No space left',
    );
  });

  test('rejects when the copy is missing', async () => {
    keepLocalCopyMock.mockResolvedValue([{ status: 'success', localUri: 'file:///missing' }]);
    await expect(picker.pickDocument('pdf')).rejects.toThrow('wrote no file at path=/missing');
  });
});
