import type { Readable } from 'node:stream';

import type {
  CheckedOf,
  EndpointName,
  Endpoints,
  Language,
  ParamsOf,
  ResponseOf,
  Role,
  SocketCalls,
  xlsxType,
} from '#contract';

/** Who is calling, by a live session. */
export interface Caller {
  id: string;
  sessionId: string;
  role: Role;
  name: string | null;
  phone: string;
  language: Language;
  /** A blocked customer can follow what she has, and start nothing new. */
  isBlocked: boolean;
}

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface Download {
  fileName: string;
  content: string | Buffer | Readable;
}

export interface Photo {
  bytes: Buffer;
  maxAgeSeconds: number;
}

/** A request that has passed the endpoint table's checks of role and shape. */
export interface Call<Name extends EndpointName> {
  user: Endpoints[Name]['access'] extends 'public' ? undefined : Caller;
  params: ParamsOf<Name>;
  query: CheckedOf<Name, 'query'>;
  body: CheckedOf<Name, 'body'>;
  file: Endpoints[Name] extends { file: string } ? UploadedFile : undefined;
  ip: string;
}

/** An answer is sent as it is, so it holds the contract's fields and no others. */
export type Answer<Name extends EndpointName> = Endpoints[Name] extends {
  response: 'text/csv' | typeof xlsxType | 'application/pdf';
}
  ? Download
  : Endpoints[Name] extends { response: 'image/jpeg' }
    ? Photo
    : ResponseOf<Name>;

export type Handlers<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Answer<Name>>;
};

export type SocketHandlers = {
  [Name in keyof SocketCalls]: (call: {
    user: Caller;
    payload: SocketCalls[Name]['payload'];
  }) => Promise<SocketCalls[Name]['result']>;
};
