import swagger, { type SwaggerTransform } from '@fastify/swagger';
import * as domain from '@kosmark/domain';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { version } from '../../server/package.json';
import { createServer } from '../../server/src/createServer';
import { createDiskMediaStorage } from '../../server/src/shared/media/createDiskMediaStorage';
import { createInMemoryPersistence } from '../server/stores/createInMemoryPersistence';

export const OPENAPI_DOCUMENT_PATH = path.join(__dirname, '../../docs/openapi.json');

const PUBLIC_URLS = ['/health', '/auth/login', '/auth/refresh', '/auth/logout'];

const NAMED_SCHEMAS = {
  Attachment: domain.attachmentSchema,
  AuditEntry: domain.auditEntrySchema,
  Comment: domain.commentSchema,
  Error: domain.errorResponseSchema,
  FinancialEntry: domain.financialEntrySchema,
  Hindrance: domain.hindranceSchema,
  Notification: domain.notificationSchema,
  ProgressUpdate: domain.progressUpdateSchema,
  Project: domain.flaggedProjectSchema,
  Session: domain.sessionResponseSchema,
  User: domain.userSchema,
};

const IMPORT_BODY = z.object({
  settings: z.string().describe('JSON, as described in docs/import.md'),
  fileName: z.string().optional(),
  file: z.file(),
});

// These routes parse their body as a stream, so they declare no body schema.
const MULTIPART_BODIES: Record<string, z.ZodType> = {
  '/attachments': z.object({ ...domain.attachmentFieldsSchema.shape, file: z.file() }),
  '/imports': IMPORT_BODY,
  '/imports/outline': z.object({ file: z.file() }),
  '/imports/preview': IMPORT_BODY,
};

const schemaRegistry = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
  schemaRegistry.add(schema, { id });
}
const convertZodSchemas = createJsonSchemaTransform({ schemaRegistry });

// A route without a response schema sends a file for a GET, and otherwise nothing.
const FILE_RESPONSE = {
  200: { description: 'The file', content: { '*/*': { schema: z.file() } } },
};
const EMPTY_RESPONSE = { 204: z.null() };

const describeRoute: SwaggerTransform = document => {
  const { schema, url, route } = document;
  const successResponse =
    schema.response ?? (route.method === 'GET' ? FILE_RESPONSE : EMPTY_RESPONSE);
  return convertZodSchemas({
    ...document,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      security: PUBLIC_URLS.includes(url) ? [] : undefined,
      body: schema.body ?? MULTIPART_BODIES[url],
      response: { ...successResponse, default: domain.errorResponseSchema },
    },
  });
};

function registerSwagger(server: FastifyInstance): void {
  void server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kosmark API', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}

export async function createOpenApiDocument(): Promise<object> {
  const server = createServer({
    persistence: createInMemoryPersistence(),
    mediaStorage: createDiskMediaStorage(tmpdir()),
    tokenSecret: randomUUID(),
    registerPlugins: registerSwagger,
  });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
