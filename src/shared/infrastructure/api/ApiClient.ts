import { createPageSchema, MAX_PAGE_SIZE, type Page } from '@kosmark/domain';
import type { z } from 'zod';
import type { DownloadRequest, FileTransfer, UploadRequest } from '../../application/ports';
import type { Session } from '../session/Session';
import type { HttpClient, HttpRequest, HttpResponse } from './HttpClient';
import { ConnectionError, parseResponseBody, requireSuccess } from './responses';

type FileUpload = Pick<UploadRequest, 'path' | 'mime' | 'fields' | 'onProgress'>;

function createAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Calls the API as the user of one session. Methods reject with `ApiError` or `ConnectionError`. */
export class ApiClient {
  constructor(
    private readonly httpClient: HttpClient,
    private readonly fileTransfer: FileTransfer,
    private readonly session: Session,
  ) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.session.runWithAccessToken(accessToken =>
      this.httpClient.sendRequest({
        ...request,
        headers: { ...request.headers, ...createAuthorizationHeader(accessToken) },
        signal: this.session.signal,
      }),
    );
  }

  async get<Data>(url: string, schema: z.ZodType<Data>, params?: object): Promise<Data> {
    return parseResponseBody(await this.sendRequest({ url, params }), schema);
  }

  async post<Data>(url: string, schema: z.ZodType<Data>, data: object = {}): Promise<Data> {
    return parseResponseBody(await this.sendRequest({ method: 'POST', url, data }), schema);
  }

  async patch<Data>(url: string, schema: z.ZodType<Data>, data: object): Promise<Data> {
    return parseResponseBody(await this.sendRequest({ method: 'PATCH', url, data }), schema);
  }

  /** For the routes that answer 204. */
  async sendCommand(method: 'POST' | 'DELETE', url: string, data?: object): Promise<void> {
    const { status } = await this.sendRequest({ method, url, data });
    if (status !== 204) {
      throw new ConnectionError(`Expected status 204 from ${method} ${url}, received ${status}`);
    }
  }

  getPage<Item>(url: string, itemSchema: z.ZodType<Item>, params: object): Promise<Page<Item>> {
    return this.get(url, createPageSchema(itemSchema), params);
  }

  async getAllPages<Item>(
    url: string,
    itemSchema: z.ZodType<Item>,
    params?: object,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await this.getPage(url, itemSchema, {
        ...params,
        cursor,
        limit: MAX_PAGE_SIZE,
      });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async uploadFile<Data>(url: string, schema: z.ZodType<Data>, upload: FileUpload): Promise<Data> {
    const response = await this.session.runWithAccessToken(accessToken =>
      requireSuccess(
        this.fileTransfer.uploadFile({
          ...this.createTransferRequest(url, accessToken),
          ...upload,
        }),
      ),
    );
    return parseResponseBody(response, schema);
  }

  async downloadFile(url: string, path: string, stallTimeoutMs?: number): Promise<void> {
    await this.session.runWithAccessToken(accessToken =>
      requireSuccess(
        this.fileTransfer.downloadFile({
          ...this.createTransferRequest(url, accessToken),
          path,
          stallTimeoutMs,
        }),
      ),
    );
  }

  private createTransferRequest(url: string, accessToken: string): Omit<DownloadRequest, 'path'> {
    return {
      url: this.httpClient.apiUrl + url,
      headers: { ...this.httpClient.deviceHeaders, ...createAuthorizationHeader(accessToken) },
      signal: this.session.signal,
    };
  }
}
