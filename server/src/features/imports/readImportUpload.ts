import { createTextSchema, importSettingsSchema, MAX_FILE_NAME_LENGTH } from '@kosmark/domain';
import { isJSON } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { buffer as readIntoBuffer } from 'node:stream/consumers';
import { z } from 'zod';
import { assertPastDate, parseInput } from '../../shared/errors/validation';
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

export async function readFileUpload(request: FastifyRequest): Promise<ImportTask> {
  const { content } = await readMultipartFile(request);
  return { content: await readIntoBuffer(content) };
}

export async function readRegisterUpload(request: FastifyRequest): Promise<RegisterUpload> {
  const { fields, content } = await readMultipartFile(request);
  const { fileName, settings } = parseInput(uploadFieldsSchema, fields);
  assertPastDate(settings, 'asOfDate', request.callerContext.now);
  return { fileName, settings, content: await readIntoBuffer(content) };
}
