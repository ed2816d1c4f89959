import { DEVICE_HEADER } from '@kosmark/domain';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { DeviceAdapters, TransferResponse } from '../../application/ports';
import { requireSuccess } from './responses';

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpRequest extends Pick<AxiosRequestConfig, 'method' | 'url' | 'signal'> {
  params?: object;
  data?: object;
  headers?: Record<string, string>;
}

export interface HttpResponse extends TransferResponse {
  etag: string | null;
}

/** Sends requests without a session. Features use `ApiClient`. */
export class HttpClient {
  readonly deviceHeaders: Record<string, string>;
  private readonly axiosInstance: AxiosInstance;

  constructor(
    readonly apiUrl: string,
    { httpAdapter, deviceDetails }: Pick<DeviceAdapters, 'httpAdapter' | 'deviceDetails'>,
  ) {
    const { model, operatingSystem, appVersion } = deviceDetails;
    this.deviceHeaders = {
      [DEVICE_HEADER]: encodeURIComponent(`${model}, ${operatingSystem}, Kosmark ${appVersion}`),
    };
    this.axiosInstance = axios.create({
      adapter: httpAdapter,
      baseURL: apiUrl,
      headers: this.deviceHeaders,
      timeout: REQUEST_TIMEOUT_MS,
      // Status and body are checked by the same functions as those of file transfers.
      responseType: 'text',
      validateStatus: null,
    });
  }

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return requireSuccess(
      this.axiosInstance.request<string>(request).then(({ status, data, headers }) => ({
        status,
        body: data,
        etag: typeof headers.etag === 'string' ? headers.etag : null,
      })),
    );
  }
}
