import { noop, pull } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Fetch, Transport } from '../adapters/FakeNetwork';
import type { NetworkFault } from './schedule';

/** Removes the closing boundary and the end of the file. */
const TRUNCATED_BYTE_COUNT = 100;
const HTML_STATUS_BY_FAULT = { proxy503: 503, proxy403: 403, htmlPage: 200 };

interface HeldRequest {
  request: Request;
  resolve: (response: Response) => void;
  fail: () => void;
}

/** Holds each request until a step decides its outcome, so that a seed fixes the interleaving. */
export class SimulatedNetwork implements Transport {
  private readonly heldRequests: HeldRequest[] = [];
  private readonly stalledRequests: HeldRequest[] = [];

  constructor(private readonly server: FastifyInstance) {}

  readonly fetch: Fetch = (input, init) => {
    const request =
      input instanceof Request ? input : new Request(input, { ...init, signal: null });
    if (/\/auth\/(login|logout)$/.test(request.url)) {
      return this.forwardRequest(request);
    }
    return new Promise((resolve, reject) => {
      const fail = (): void => {
        pull(this.heldRequests, [heldRequest]);
        pull(this.stalledRequests, [heldRequest]);
        reject(new TypeError('Failed to fetch'));
      };
      const heldRequest = { request, resolve, fail };
      init?.signal?.addEventListener('abort', fail);
      this.heldRequests.push(heldRequest);
    });
  };

  openWebSocket(): ReturnType<Transport['openWebSocket']> {
    return { addEventListener: noop, send: noop, close: noop };
  }

  /** Resolves false when no request is held. */
  async answerNextRequest(fault: NetworkFault | null): Promise<boolean> {
    const heldRequest = this.heldRequests.shift();
    if (heldRequest) {
      await this.answerRequest(heldRequest, fault);
    }
    return heldRequest !== undefined;
  }

  /** The phone gives up on each stalled request, which then reaches the server after all. */
  async timeOutStalledRequests(): Promise<void> {
    for (const { request, fail } of this.stalledRequests.splice(0)) {
      fail();
      await this.forwardRequest(request);
    }
  }

  private async answerRequest(heldRequest: HeldRequest, fault: NetworkFault | null): Promise<void> {
    const { request, resolve, fail } = heldRequest;
    switch (fault) {
      case null:
        return resolve(await this.forwardRequest(request));
      case 'droppedRequest':
        return fail();
      case 'droppedResponse':
        await this.forwardRequest(request);
        return fail();
      case 'stall':
        this.stalledRequests.push(heldRequest);
        return;
      case 'truncatedUpload':
        return request.url.endsWith('/attachments')
          ? resolve(await this.forwardRequest(request, TRUNCATED_BYTE_COUNT))
          : fail();
      default:
        return resolve(new Response('<h1>Proxy</h1>', { status: HTML_STATUS_BY_FAULT[fault] }));
    }
  }

  private async forwardRequest(request: Request, truncatedByteCount = 0): Promise<Response> {
    const body = Buffer.from(await request.arrayBuffer());
    const response = await this.server.inject({
      method: 'POST',
      url: new URL(request.url).pathname,
      headers: Object.fromEntries(request.headers),
      payload: body.subarray(0, body.length - truncatedByteCount),
    });
    return new Response(response.body || null, { status: response.statusCode });
  }
}
