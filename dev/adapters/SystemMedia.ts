import type { DocumentType, ResizeOptions } from '../../src/shared/application/ports';
import type { Bytes } from './InMemoryFileSystem';
import { createSampleJpeg, createSamplePdf } from './sampleFiles';

export interface NamedFile {
  fileName: string;
  bytes: Bytes;
}

/** The work of the operating system behind the camera, picker, resizer and sharing stand-ins. */
export interface SystemMedia {
  capturePhoto(): Promise<Bytes>;
  choosePhotos(): Promise<Bytes[]>;
  chooseDocument(type: DocumentType): Promise<NamedFile | null>;
  resizePhoto(bytes: Bytes, options: ResizeOptions): Promise<Bytes>;
  exportFile(file: NamedFile): void;
}

/** For tests: a new JPEG for each photo, a new PDF for any document type, and no resizing. */
export const SAMPLE_MEDIA: SystemMedia = {
  capturePhoto: async () => createSampleJpeg(),
  choosePhotos: async () => [createSampleJpeg()],
  chooseDocument: async () => ({
    fileName: 'Measurement sheet.pdf',
    bytes: createSamplePdf('Measurement sheet', [[crypto.randomUUID()]]),
  }),
  resizePhoto: async bytes => bytes,
  exportFile: () => {},
};
