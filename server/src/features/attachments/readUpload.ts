import type { MultipartFile } from '@fastify/multipart';
import { ApiError, attachmentFieldsSchema, createRuleOptions } from '@kosmark/domain';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { createValidationError, parseInput } from '../../shared/errors/validation';
import type { Upload } from './application/attachmentFiles';

// The parser would read an oversized file to its end, so `writeAttachmentFiles` enforces the size.
const MULTIPART_LIMITS = { fileSize: Infinity, files: 1, fields: 30, fieldSize: 2048 };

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

/** The app retries `checksum_mismatch`, whereas `validation_failed` would fail its update. */
function createTruncationError(): ApiError {
  return new ApiError('checksum_mismatch', 'The multipart body ended before the end of file');
}

function throwParserError(error: Error): never {
  throw error.message === 'Unexpected end of multipart data'
    ? createTruncationError()
    : new ApiError('validation_failed', `Invalid multipart body: ${error.message}`);
}

async function* readFileChunks(part: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* part.file;
  } catch {
    throw createTruncationError();
  }
}

/** Parses the fields that precede the file, and leaves the file unread. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(throwParserError);
  if (!part) {
    throw createValidationError({}, 'file', 'the multipart body has no file part');
  }
  const values = mapValues(part.fields, field => (field && 'value' in field ? field.value : field));
  return {
    fields: parseInput(uploadFieldsSchema, { fileName: part.filename || undefined, ...values }),
    content: readFileChunks(part),
  };
}

/** A phone reads the response only after it has sent the whole body, so a refusal must drain it. */
export async function discardUnreadBody(request: FastifyRequest): Promise<void> {
  request.raw.unpipe().resume();
}
