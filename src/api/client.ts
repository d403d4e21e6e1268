import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosResponse,
} from 'axios';

import {createClient, type Client} from '@/generated/client';

import {getReasonCode, ReasonError, type ReasonCode} from './reasonCode';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

export type ApiClient = Client;

export interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  /** The language of the mail that a request causes. */
  getLanguage(): string;
  getToken(): Promise<string | null>;
  /** Called for each 401, with the token that the request carried. */
  onUnauthorized(code: ReasonCode, token: string | null): void;
  /** Cancels every running and later request of the client. */
  signal?: AbortSignal;
}

export function formatBearerHeader(token: string): string {
  return BEARER_PREFIX + token;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const instance = axios.create({
    adapter: options.adapter,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // By default axios resolves a truncated JSON body as a string.
    transitional: {silentJSONParsing: false},
  });

  instance.interceptors.request.use(async config => {
    config.headers.set('Accept-Language', options.getLanguage());
    const token = await options.getToken();
    if (token) {
      config.headers.setAuthorization(formatBearerHeader(token));
    }
    return config;
  });

  instance.interceptors.response.use(rejectEmptyBody, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const header = error.config?.headers.get('Authorization');
      options.onUnauthorized(
        getReasonCode(error),
        typeof header === 'string' ? header.slice(BEARER_PREFIX.length) : null,
      );
    }
    throw error;
  });

  return createClient({
    axios: instance,
    baseURL: options.baseUrl,
    throwOnError: true,
  });
}

/** A 200 always has a body, so an empty one was cut off. */
function rejectEmptyBody(response: AxiosResponse): AxiosResponse {
  if (response.status === 200 && response.data === '') {
    throw new ReasonError('network_unreachable');
  }
  return response;
}
