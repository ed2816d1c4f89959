import { noop, pull } from 'es-toolkit';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { Fetch, Transport } from '../adapters/FakeNetwork';
import type { NetworkFault } from './schedule';

/** Removes the closing boundary and the end of the file. */
const TRUNCATED_BYTE_COUNT = 100;
const HTML_STATUS_BY_FAULT = { proxy503: 503, proxy403: 403, htmlPage: 200 };

interface PendingRequest {
  request: Request;
  resolve: (response: Response) => void;
  failRequest: () => void;
}

/** Holds each request until a step decides its outcome, so that a seed fixes the interleaving. */
export class SimulatedNetwork implements Transport {
  private readonly pendingRequests: PendingRequest[] = [];
  private readonly stalledRequests: PendingRequest[] = [];

  constructor(private readonly server: FastifyInstance) {}

  readonly fetch: Fetch = (input, init) => {
    const request =
      input instanceof Request ? input : new Request(input, { ...init, signal: null });
    // `SimulatedPhone.switchUser` awaits the sign-in, so no later step could answer it.
    if (/\/auth\/(login|logout)$/.test(request.url)) {
      return this.forwardRequest(request);
    }
    return new Promise((resolve, reject) => {
      const failRequest = (): void => {
        pull(this.pendingRequests, [pendingRequest]);
        pull(this.stalledRequests, [pendingRequest]);
        reject(new TypeError('Failed to fetch'));
      };
      const pendingRequest = { request, resolve, failRequest };
      init?.signal?.addEventListener('abort', failRequest);
      this.pendingRequests.push(pendingRequest);
    });
  };

  /** The socket never opens. The `reopenSocket` step delivers its message directly. */
  openWebSocket(): ReturnType<Transport['openWebSocket']> {
    return { addEventListener: noop, send: noop, close: noop };
  }

  /** Resolves false when no request is pending. */
  async answerNextRequest(fault: NetworkFault | null): Promise<boolean> {
    const pendingRequest = this.pendingRequests.shift();
    if (pendingRequest) {
      await this.answerRequest(pendingRequest, fault);
    }
    return pendingRequest !== undefined;
  }

  /** Rejects each stalled request on the phone, and then delivers it to the server. */
  async timeOutStalledRequests(): Promise<void> {
    for (const { request, failRequest } of this.stalledRequests.splice(0)) {
      failRequest();
      await this.forwardRequest(request);
    }
  }

  private async answerRequest(
    pendingRequest: PendingRequest,
    fault: NetworkFault | null,
  ): Promise<void> {
    const { request, resolve, failRequest } = pendingRequest;
    switch (fault) {
      case null:
        return resolve(await this.forwardRequest(request));
      case 'droppedRequest':
        return failRequest();
      case 'droppedResponse':
        await this.forwardRequest(request);
        return failRequest();
      case 'stall':
        this.stalledRequests.push(pendingRequest);
        return;
      case 'truncatedUpload':
        return request.url.endsWith('/attachments')
          ? resolve(await this.forwardRequest(request, TRUNCATED_BYTE_COUNT))
          : failRequest();
      default:
        return resolve(new Response('<h1>Proxy</h1>', { status: HTML_STATUS_BY_FAULT[fault] }));
    }
  }

  private async forwardRequest(request: Request, truncatedByteCount = 0): Promise<Response> {
    const body = Buffer.from(await request.arrayBuffer());
    const { pathname, search } = new URL(request.url);
    const response = await this.server.inject({
      method: request.method as InjectOptions['method'],
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: body.subarray(0, body.length - truncatedByteCount),
    });
    return new Response(response.body || null, { status: response.statusCode });
  }
}
