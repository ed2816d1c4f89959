import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { AttachmentFile } from './application/readAttachments';

/** RFC 8187 also requires escaping four characters that `encodeURIComponent` keeps. */
function encodeHeaderParameter(text: string): string {
  return encodeURIComponent(text).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}

export async function sendAttachmentFile(
  reply: FastifyReply,
  { filePath, fileName, mime }: AttachmentFile,
): Promise<FastifyReply> {
  const { size } = await stat(filePath);
  return reply
    .headers({
      'content-type': mime,
      'content-length': size,
      'content-disposition': `inline; filename*=UTF-8''${encodeHeaderParameter(fileName)}`,
      // The app keeps its own cache for each user. An HTTP cache would outlive the user's access.
      'cache-control': 'private, no-store',
    })
    .send(createReadStream(filePath));
}
