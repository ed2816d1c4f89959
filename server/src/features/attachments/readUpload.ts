import { attachmentFieldsSchema, createRuleOptions } from '@kosmark/domain';
import type { FastifyRequest } from 'fastify';
import { parseInput } from '../../shared/errors/validation';
import { readMultipartFile } from '../../shared/http/multipart';
import type { Upload } from './application/attachmentFiles';

const uploadFieldsSchema = attachmentFieldsSchema
  .refine(({ updateId, projectId }) => (updateId === undefined) !== (projectId === undefined), {
    path: ['updateId'],
    message: 'exactly one of updateId and projectId must be set',
  })
  .refine(({ projectId, kind }) => projectId === undefined || kind === 'document', {
    path: ['kind'],
    message: 'must be document when projectId is set',
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    createRuleOptions('incomplete_coordinates', ['lat']),
  );

/** Validates the fields that precede the file, and leaves the file unread. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { fields, content } = await readMultipartFile(request);
  return { fields: parseInput(uploadFieldsSchema, fields), content };
}
