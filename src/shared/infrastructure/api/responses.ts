import { ApiError, errorResponseSchema } from '@kosmark/domain';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import type { TransferResponse } from '../../application/ports';

/** The API gave no answer: the network failed, or something else, such as a proxy, responded. */
export class ConnectionError extends Error {
  name = 'ConnectionError';
}

/** Returns null when `text` is not JSON that satisfies `schema`. */
export function parseJson<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  const [, data] = attempt(() => schema.parse(JSON.parse(text)));
  return data;
}

/** Resolves a 2xx or 304 response. Rejects with `ApiError` or `ConnectionError`. */
export async function requireSuccess<Response extends TransferResponse>(
  request: Promise<Response>,
): Promise<Response> {
  const response = await request.catch((error: unknown) => {
    throw new ConnectionError(`The request failed: ${String(error)}`);
  });
  const { status, body } = response;
  if ((status >= 200 && status < 300) || status === 304) {
    return response;
  }
  const refusal = parseJson(body, errorResponseSchema);
  if (!refusal) {
    throw new ConnectionError(`The response with status ${status} is not an API error`);
  }
  const { code, message, ...details } = refusal;
  throw new ApiError(code, message, details);
}

export function parseResponseBody<Data>(response: TransferResponse, schema: z.ZodType<Data>): Data {
  const data = parseJson(response.body, schema);
  if (data === null) {
    throw new ConnectionError(
      `The response with status ${response.status} does not match its schema`,
    );
  }
  return data;
}
