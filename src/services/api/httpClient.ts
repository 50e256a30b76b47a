/** Sends one request, and accepts only what our server can have answered: a captive portal or a proxy proves nothing. */
import {ApiError, errorResponseSchema} from '@tallygoose/core/protocol';
import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
} from 'axios';
import type {z} from 'zod';
import type {PlatformServices} from '../../platform';
import {TransportError} from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface HttpRequest<Result> extends AxiosRequestConfig {
  /** Validates the body of a successful response, which is undefined for a 204. */
  schema: z.ZodType<Result>;
  sessionToken?: string;
  signal?: AbortSignal;
}

export type SendRequest = <Result>(
  request: HttpRequest<Result>,
) => Promise<Result>;

/** A request for bytes also receives its error as bytes. */
function decodeErrorBody({config, data}: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function parseResponse<Result>(
  response: AxiosResponse,
  schema: z.ZodType<Result>,
): Result {
  const {status, data} = response;
  if (status >= 200 && status < 300) {
    const result = schema.safeParse(
      status === HttpStatusCode.NoContent ? undefined : data,
    );
    if (result.success) {
      return result.data;
    }
  } else {
    const error = errorResponseSchema.safeParse(decodeErrorBody(response)).data;
    if (error) {
      throw new ApiError(error.code, error.message, {limit: error.limit});
    }
  }
  throw new TransportError(
    'unreachable',
    `response with status ${status} has an unexpected body`,
  );
}

export function createHttpClient({
  apiUrl,
  network,
}: Pick<PlatformServices, 'apiUrl' | 'network'>): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });
  return async ({schema, sessionToken, signal, headers, ...config}) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // A request on a lost connection would otherwise run until its timeout, and delay the retry after reconnecting.
    const unsubscribe = network.subscribe(
      isConnected => isConnected || abortRequest(),
    );
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted || !network.isConnected()) {
      abortRequest();
    }
    const response = await client
      .request({
        ...config,
        headers: {
          ...headers,
          Authorization: sessionToken && `Bearer ${sessionToken}`,
        },
        signal: controller.signal,
      })
      // The AxiosError is not kept as the cause, because it holds the session token and the request body.
      .catch(({message}: Error) => {
        throw new TransportError(
          network.isConnected() ? 'unreachable' : 'offline',
          message,
        );
      })
      .finally(() => {
        unsubscribe();
        signal?.removeEventListener('abort', abortRequest);
      });
    return parseResponse(response, schema);
  };
}
