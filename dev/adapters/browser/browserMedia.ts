import type { DocumentType, ResizeOptions } from '../../../src/shared/application/ports';
import { drawSiteIllustration } from '../../illustrations/drawSiteIllustration';
import type { Bytes } from '../InMemoryFileSystem';
import type { NamedFile, SystemMedia } from '../SystemMedia';

const CAMERA_OPTIONS: ResizeOptions = { maxDimensionPx: 2400, quality: 92 };
const ACCEPT_BY_DOCUMENT_TYPE: Record<DocumentType, string> = {
  pdf: '.pdf',
  spreadsheet: '.csv,.xlsx',
};

async function readBlob(blob: Blob): Promise<Bytes> {
  return new Uint8Array(await blob.arrayBuffer());
}

function chooseFiles(attributes: { accept: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(source: Blob, options: ResizeOptions): Promise<Bytes> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(source) });
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, options.maxDimensionPx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return readBlob(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality / 100 }),
  );
}

function capturePhoto(): Promise<Bytes> {
  const scene = {
    workType: 'road',
    physicalPct: 20 + Math.random() * 70,
    seed: Date.now(),
  } as const;
  const svg = drawSiteIllustration(scene, CAMERA_OPTIONS.maxDimensionPx);
  return convertToJpeg(new Blob([svg], { type: 'image/svg+xml' }), CAMERA_OPTIONS);
}

async function choosePhotos(): Promise<Bytes[]> {
  return Promise.all((await chooseFiles({ accept: 'image/*', multiple: true })).map(readBlob));
}

async function chooseDocument(type: DocumentType): Promise<NamedFile | null> {
  const [file] = await chooseFiles({ accept: ACCEPT_BY_DOCUMENT_TYPE[type] });
  return file ? { fileName: file.name, bytes: await readBlob(file) } : null;
}

function downloadFile({ fileName, bytes }: NamedFile): void {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const BROWSER_MEDIA: SystemMedia = {
  capturePhoto,
  choosePhotos,
  chooseDocument,
  resizePhoto: (bytes, options) => convertToJpeg(new Blob([bytes]), options),
  exportFile: downloadFile,
};
