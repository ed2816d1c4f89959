import type { FakeDevice } from '../../adapters/FakeDevice';
import type { Fetch } from '../../adapters/FakeNetwork';
import { NODE_TRANSPORT } from '../../adapters/nodeTransport';
import { createTestDevice } from './createTestDevice';

interface RecordedRequest {
  method: string;
  /** With the query string. */
  path: string;
  status: number;
}

interface RecordingDevice {
  device: FakeDevice;
  /** The requests that the server has answered. */
  requests: RecordedRequest[];
  /** The server processes the next POST to `path`, and the phone never receives the response. */
  dropNextResponse(path: string): void;
}

export function createRecordingDevice(): RecordingDevice {
  const requests: RecordedRequest[] = [];
  const droppedPaths = new Set<string>();

  const recordRequest: Fetch = async (input, init) => {
    const method = input instanceof Request ? input.method : (init?.method ?? 'GET');
    const response = await NODE_TRANSPORT.fetch(input, init);
    const { pathname, search } = new URL(response.url);
    requests.push({ method, path: pathname + search, status: response.status });
    if (method === 'POST' && droppedPaths.delete(pathname)) {
      throw new TypeError(`Failed to fetch: the response of ${pathname} was dropped`);
    }
    return response;
  };

  return {
    device: createTestDevice({ transport: { ...NODE_TRANSPORT, fetch: recordRequest } }),
    requests,
    dropNextResponse: path => void droppedPaths.add(path),
  };
}
