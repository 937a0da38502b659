import { deepStrictEqual, strictEqual } from 'node:assert';

import {
  endpoints,
  errorBody,
  errorTable,
  pathOf,
  xlsxType,
  type Endpoint,
  type EndpointName,
  type ErrorBody,
  type RequestOf,
  type ResponseOf,
} from '#contract';

import type { UploadedFile } from '../services/handlers';
import { plainImage } from './photos';
import { connectSocket, type TestSocket } from './socket';

/** A request that need not keep to the contract. */
export interface LooseRequest {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: UploadedFile;
  headers?: Record<string, string>;
}

export interface Outcome {
  status: number;
  headers: Headers;
  body: unknown;
}

/** Calls the API over real HTTP, and holds every answer to the contract. */
export interface ApiClient {
  /** Throws unless the call succeeds. */
  call<Name extends EndpointName>(
    name: Name,
    request?: RequestOf<Name, UploadedFile>,
  ): Promise<ResponseOf<Name>>;
  /** Throws unless the call is refused. */
  refusal(name: EndpointName, request?: LooseRequest): Promise<ErrorBody & { status: number }>;
  attempt(name: EndpointName, request?: LooseRequest): Promise<Outcome>;
  /** Uploads a small photo and gives its link. */
  uploadPhoto(): Promise<string>;
  connect(): Promise<TestSocket>;
}

export function createClient(url: string, token?: string): ApiClient {
  async function attempt(name: EndpointName, request: LooseRequest = {}): Promise<Outcome> {
    const endpoint: Endpoint = endpoints[name];
    const { body, headers } = encode(request);
    const response = await fetch(`${url}${pathOf(name, request.params)}?${form(request.query)}`, {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...request.headers,
      },
      body,
    });
    // Not `text()`, which would drop a byte order mark.
    const bytes = await response.arrayBuffer();
    const text = Buffer.from(bytes).toString();
    const isBinary = [xlsxType, 'application/pdf'].includes(
      response.headers.get('content-type') ?? '',
    );
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const outcome = {
      status: response.status,
      headers: response.headers,
      body: isJson ? (JSON.parse(text) as unknown) : isBinary ? bytes : text || undefined,
    };
    holdToContract(endpoint, outcome);
    return outcome;
  }

  async function call(name: EndpointName, request?: LooseRequest): Promise<unknown> {
    const { status, body } = await attempt(name, request);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const client: ApiClient = {
    attempt,
    call: call as ApiClient['call'],
    async refusal(name, request) {
      const { status, body } = await attempt(name, request);
      if (status < 400) throw new Error(`${name} was not refused: ${JSON.stringify(body)}`);
      return { status, ...errorBody.parse(body) };
    },
    async uploadPhoto() {
      const file = { name: 'photo.jpg', bytes: await plainImage().jpeg().toBuffer() };
      return (await client.call('uploadPhoto', { file })).url;
    },
    connect: () => connectSocket(url, token),
  };
  return client;
}

export function form(values: unknown): URLSearchParams {
  const given = Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.map(([key, value]): [string, string] => [key, String(value)]));
}

export function encode({ body, file }: LooseRequest): {
  body?: string | FormData;
  headers?: object;
} {
  if (file) {
    const data = new FormData();
    data.append('file', new Blob([new Uint8Array(file.bytes)]), file.name);
    for (const [key, value] of form(body)) data.append(key, value);
    return { body: data };
  }
  if (body === undefined) return {};
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

function holdToContract({ response, creates }: Endpoint, { status, body }: Outcome): void {
  if (status >= 400) return strictEqual(status, errorTable[errorBody.parse(body).code][0]);
  strictEqual(status, response === undefined ? 204 : creates ? 201 : 200);
  // Parsing drops unknown fields, so a field that leaks from a row shows as a difference.
  if (typeof response === 'object') deepStrictEqual(body, response.parse(body));
}
