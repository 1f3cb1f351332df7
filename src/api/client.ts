import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { Network } from '@services/AppServices';
import { ApiError } from './ApiError';
import type { ErrorBody } from './types';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 20_000;

/** Every failed request rejects with an `ApiError`. */
export function createApiClient(
  network: Network,
  getToken: () => string | null | Promise<string | null>,
  onUnauthorized?: (error: ApiError) => void,
): ApiClient {
  const client = axios.create({
    baseURL: network.apiUrl,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(async (config) => {
    const token = await getToken();
    if (token !== null) {
      config.headers.setAuthorization(`Bearer ${token}`);
    }
    return config;
  });

  client.interceptors.response.use(requireJsonBody, (error: unknown) => {
    if (!isAxiosError<unknown>(error)) {
      throw error;
    }
    const apiError = error.response
      ? createResponseError(error.response)
      : new ApiError('network_error', `The request got no response (${error.code}).`);
    if (apiError.code === 'unauthorized' || apiError.code === 'account_deleted') {
      onUnauthorized?.(apiError);
    }
    throw apiError;
  });

  return client;
}

/** A proxy or a captive portal can answer 200 with a page of its own. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw createResponseError(response);
  }
  return response;
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  return isErrorBody(data)
    ? new ApiError(data.code, data.message, { status, details: data.details })
    : new ApiError('server_error', `The HTTP ${status} response has no API body.`, { status });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
