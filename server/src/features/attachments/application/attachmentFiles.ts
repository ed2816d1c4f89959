import {
  ApiError,
  MIME_BY_ATTACHMENT_KIND,
  PDF_SIGNATURE,
  type Attachment,
  type AttachmentFields,
  type AttachmentKind,
} from '@kosmark/domain';
import { createHash } from 'node:crypto';
import type { MediaStorage } from '../../../shared/media/MediaStorage';
import { createThumbnail } from './createThumbnail';

const SIGNATURE_BY_KIND: Record<AttachmentKind, Buffer> = {
  photo: Buffer.from([0xff, 0xd8, 0xff]),
  document: Buffer.from(PDF_SIGNATURE),
};

export interface Upload {
  fields: AttachmentFields;
  content: AsyncIterable<Buffer>;
}

export type StoredFile = Pick<Attachment, 'remoteKey' | 'sha256' | 'sizeBytes'>;

export function getThumbnailKey(remoteKey: string): string {
  return `${remoteKey}.thumbnail`;
}

/** Streams the upload to storage, verifies it and adds a photo's thumbnail. */
export async function writeAttachmentFiles(
  mediaStorage: MediaStorage,
  remoteKey: string,
  { fields, content }: Upload,
): Promise<StoredFile> {
  const expectedSignature = SIGNATURE_BY_KIND[fields.kind];
  const hash = createHash('sha256');
  let signature = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* inspectChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (signature.length < expectedSignature.length) {
        signature = Buffer.concat([signature, chunk]).subarray(0, expectedSignature.length);
      }
      hash.update(chunk);
      yield chunk;
    }
  }
  await mediaStorage.writeFile(remoteKey, inspectChunks());

  // The checksum comes first, so that damage in transit is reported as a retryable error.
  const sha256 = hash.digest('hex');
  if (fields.sha256 && fields.sha256 !== sha256) {
    const message = `sha256 ${fields.sha256} differs from the received file's digest ${sha256}`;
    throw new ApiError('checksum_mismatch', message);
  }
  if (!signature.equals(expectedSignature)) {
    const message = `file of kind ${fields.kind} must be ${MIME_BY_ATTACHMENT_KIND[fields.kind]}`;
    throw new ApiError('unsupported_file_type', message);
  }
  if (fields.kind === 'photo') {
    const thumbnail = await createThumbnail(mediaStorage.getFilePath(remoteKey));
    await mediaStorage.writeFile(getThumbnailKey(remoteKey), thumbnail);
  }
  return { remoteKey, sha256, sizeBytes };
}

export async function removeAttachmentFiles(
  mediaStorage: MediaStorage,
  remoteKey: string,
): Promise<void> {
  await mediaStorage.removeFile(remoteKey);
  await mediaStorage.removeFile(getThumbnailKey(remoteKey));
  await mediaStorage.removePendingMarker(remoteKey);
}
