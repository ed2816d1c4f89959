import type { MultipartFile } from '@fastify/multipart';
import { ApiError, MAX_FILE_BYTES } from '@kosmark/domain';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { createValidationError } from '../errors/validation';

// The parser would read an oversized file to its end, so `limitFileSize` replaces its limit.
const MULTIPART_LIMITS = { fileSize: Infinity, files: 1, fields: 30, fieldSize: 2048 };

interface MultipartUpload {
  /** Unvalidated. `fileName` defaults to the name of the file part. */
  fields: Record<string, unknown>;
  /** Throws `file_too_large` as soon as it exceeds `MAX_FILE_BYTES`. */
  content: AsyncIterable<Buffer>;
}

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

async function* limitFileSize(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    yield chunk;
  }
}

/** Parses the fields that precede the file, and leaves the file unread. */
export async function readMultipartFile(request: FastifyRequest): Promise<MultipartUpload> {
  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(throwParserError);
  if (!part) {
    throw createValidationError({}, 'file', 'the multipart body has no file part');
  }
  const values = mapValues(part.fields, field => (field && 'value' in field ? field.value : field));
  return {
    fields: { fileName: part.filename || undefined, ...values },
    content: limitFileSize(readFileChunks(part)),
  };
}

/** A phone reads the response only after it has sent the whole body, so an error must drain it. */
export async function discardUnreadBody(request: FastifyRequest): Promise<void> {
  request.raw.unpipe().resume();
}
