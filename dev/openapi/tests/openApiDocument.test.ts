import { readFileSync } from 'node:fs';
import { createOpenApiDocument, OPENAPI_DOCUMENT_PATH } from '../createOpenApiDocument';

test('docs/openapi.json equals the output of npm run api:generate', async () => {
  const storedDocument = JSON.parse(readFileSync(OPENAPI_DOCUMENT_PATH, 'utf8'));

  expect(storedDocument).toEqual(await createOpenApiDocument());
});

test('createOpenApiDocument derives a request body from the domain schema', async () => {
  const { paths } = await createOpenApiDocument();

  const { schema } = paths['/users'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['id', 'name', 'email', 'role', 'password']);
});
