import {
  ApiError,
  createPastDateSchema,
  createTextSchema,
  getCalendarDate,
  importSettingsSchema,
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
} from '@kosmark/domain';
import { isJSON } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { parseInput } from '../../shared/errors/validation';
import { readMultipartFile } from '../../shared/http/multipart';
import type { ImportTask, RegisterUpload } from './application/ImportTask';

const uploadFieldsSchema = z.object({
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  settings: z
    .string()
    .refine(isJSON, 'must be JSON')
    .transform((text): unknown => JSON.parse(text))
    .pipe(importSettingsSchema),
});

async function bufferContent(content: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function readFileUpload(request: FastifyRequest): Promise<ImportTask> {
  const { content } = await readMultipartFile(request);
  return { content: await bufferContent(content) };
}

export async function readRegisterUpload(request: FastifyRequest): Promise<RegisterUpload> {
  const { fields, content } = await readMultipartFile(request);
  const { fileName, settings } = parseInput(uploadFieldsSchema, fields);
  const today = getCalendarDate(request.callerContext.now);
  parseInput(z.object({ asOfDate: createPastDateSchema(today) }), settings);
  return { fileName, settings, content: await bufferContent(content) };
}
