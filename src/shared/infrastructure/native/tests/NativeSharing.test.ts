import Share from 'react-native-share';
import { NativeFileSystem } from '../NativeFileSystem';
import { NativeSharing } from '../NativeSharing';
import { readAllFiles, resetFiles, writeFile } from './blobUtilMock';

jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtilMock'));
// Behaves as if the user dismissed the share sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

function shareFile(fileName: string) {
  resetFiles();
  writeFile('/app/documents/a', '%PDF');
  const sharing = new NativeSharing(new NativeFileSystem());
  return sharing.shareFile({ path: '/app/documents/a', fileName, mime: 'application/pdf' });
}

function getSharedPath() {
  return decodeURIComponent(new URL(jest.mocked(Share.open).mock.lastCall![0].url!).pathname);
}

describe('NativeSharing', () => {
  test('resolves when the user cancels', async () => {
    await expect(shareFile('Report.pdf')).resolves.toBeUndefined();
  });

  test('shares a copy in the cache directory', async () => {
    await shareFile('Report.pdf');
    expect(getSharedPath()).toMatch(/^\/app\/cache\/[\da-f-]{36}\/Report\.pdf$/);
    expect(readAllFiles()[getSharedPath()]).toBe('%PDF');
  });

  test.each([
    ['slashes', 'RD/2026/014 report.pdf', 'RD-2026-014 report.pdf'],
    ['a parent directory segment', '../a.pdf', '--a.pdf'],
    ['Devanagari', 'मापन पुस्तिका.pdf', 'मापन पुस्तिका.pdf'],
    ['200 characters', `${'क'.repeat(200)}.pdf`, `${'क'.repeat(60)}.pdf`],
    ['only an extension', '.pdf', 'File.pdf'],
  ])('derives a valid name from a fileName with %s', async (_description, fileName, expected) => {
    await shareFile(fileName);
    expect(getSharedPath().split('/').slice(4)).toEqual([expected]);
  });
});
