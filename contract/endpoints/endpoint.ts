import type * as z from 'zod';

import type { Role } from '../schemas/accounts';

export const xlsxType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:name` marks a record's id. */
  path: string;
  /** Who may call. Whose records they may touch is up to the handler. */
  access: 'public' | readonly Role[];
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart: a `file`, with `body` as the fields beside it. */
  file?: 'photo' | 'priceList';
  /** Left out, the answer is 204. */
  response?: z.ZodType | 'text/csv' | typeof xlsxType | 'application/pdf' | 'image/jpeg';
  /** The answer is 201. */
  creates?: true;
  /** For a call that is costly to answer: how many of them one person may make in a minute. */
  perMinute?: number;
}

export type EndpointTable = Record<string, Endpoint>;

export const everyone = ['customer', 'consultant', 'operator'] as const;
export const customers = ['customer'] as const;
export const consultants = ['consultant'] as const;
export const operators = ['operator'] as const;
