import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

import {
  errorTable,
  fillPath,
  type EndpointName,
  type ErrorBody,
  type RequestOf,
  type ResponseOf,
} from '#contract';

import { appendFile, type LocalFile } from '../../utils/device/files';
import { serverUrl } from '../../utils/device/serverUrl';
import { ApiError } from './ApiError';
import { routes } from './routes';

export type ApiRequest<Name extends EndpointName> = RequestOf<Name, LocalFile>;

interface CallOptions {
  signal?: AbortSignal;
  /** How much of the file has gone out, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** One method for each row of the endpoint table. */
export type Api = {
  [Name in EndpointName]: (
    request: ApiRequest<Name>,
    options?: CallOptions,
  ) => Promise<ResponseOf<Name>>;
};

interface AnyRequest {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: LocalFile;
}

interface ApiOptions {
  token?: string;
  /** Once this fires no call starts, not even one that was waiting its turn. */
  closed?: AbortSignal;
  /** Sees every failure before its caller does. */
  onError?: (error: ApiError) => void;
  /** Also after a failure, because a refusal or a lost reply often means that a screen is out of date. */
  onSettled?: (name: EndpointName, id: string | undefined) => void;
}

type Refusal = Partial<ErrorBody> | ArrayBuffer;

const callTimeoutMs = 15_000;
// A megabyte takes this long on a weak signal.
const fileTimeoutMs = 120_000;

export function createApi({ token, closed, onError, onSettled }: ApiOptions = {}): Api {
  const http = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });

  async function call(
    name: EndpointName,
    request: AnyRequest,
    options?: CallOptions,
  ): Promise<unknown> {
    if (closed?.aborted) throw new ApiError('UNAUTHORIZED');
    try {
      return (await http.request<unknown>(describeCall(name, request, options))).data;
    } catch (cause) {
      if (axios.isCancel(cause) || !axios.isAxiosError<Refusal>(cause)) throw cause;
      const error = toApiError(cause);
      onError?.(error);
      throw error;
    } finally {
      onSettled?.(name, request.params?.id);
    }
  }

  const api: unknown = Object.fromEntries(
    (Object.keys(routes) as EndpointName[]).map((name) => [name, call.bind(null, name)]),
  );
  return api as Api;
}

function describeCall(
  name: EndpointName,
  { params, query, body, file }: AnyRequest,
  { signal, onProgress }: CallOptions = {},
): AxiosRequestConfig {
  const { method, path, download } = routes[name];
  return {
    method,
    url: fillPath(path, params),
    params: query,
    data: file ? toForm(file, body) : body,
    responseType: download === 'bytes' ? 'arraybuffer' : undefined,
    timeout: file || download ? fileTimeoutMs : callTimeoutMs,
    signal,
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  };
}

function toForm(file: LocalFile, fields: object = {}): FormData {
  const form = new FormData();
  // The server reads fields as they stream past, so they go before the file.
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  appendFile(form, file);
  return form;
}

/** A call that asks for a file gets its refusal as bytes too. Codes are ASCII. */
function refusalIn(data: Refusal): Partial<ErrorBody> | undefined {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(data))) as Partial<ErrorBody>;
  } catch {
    return undefined;
  }
}

function toApiError({ code, response }: AxiosError<Refusal>): ApiError {
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK');
  const body = refusalIn(response.data);
  if (body?.code && body.code in errorTable) {
    return new ApiError(body.code, body.details, body.retryAfterSeconds);
  }
  // A proxy's own error page, or a code that is newer than this app.
  if (response.status === 413) return new ApiError('TOO_LARGE');
  return new ApiError(response.status >= 500 ? 'INTERNAL' : 'UNKNOWN');
}
