import createClient, { type Client } from 'openapi-fetch';
import type { Adapters } from '../../adapters';
import { buildResponseError, NetworkError } from './errors';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface RequestOptions {
  timeoutMs?: number;
  accessToken?: string;
  signal?: AbortSignal;
}

export class HttpClient {
  constructor(
    readonly baseUrl: string,
    private readonly adapters: Pick<Adapters, 'device' | 'network'>,
  ) {}

  /** Returns the body of a successful response, or throws `ApiError` or `NetworkError`. */
  async request<Data>(call: ApiCall<Data>, options: RequestOptions = {}): Promise<Data> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, accessToken, signal } = options;
    const { device, network } = this.adapters;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    const client = createClient<paths>({
      baseUrl: this.baseUrl,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Accept-Language': device.getLanguageTags().join(),
      },
      fetch: request => network.fetch(request, controller.signal),
    });
    const { data, error, response } = await call(client)
      .catch((cause: unknown) => {
        throw new NetworkError('the request failed or its response is not JSON', { cause });
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      });
    if (!response.ok) throw buildResponseError(response.status, error);
    if (data === undefined && response.status !== 204) throw new NetworkError('the body is empty');
    return data as Data;
  }
}
