import type * as z from 'zod';

import { accountEndpoints } from './accounts';
import { addressEndpoints } from './addresses';
import { bookingEndpoints } from './bookings';
import { catalogueEndpoints } from './catalogue';
import { commonJobEndpoints } from './commonJobs';
import { consultationEndpoints } from './consultations';
import { deliveryEndpoints } from './deliveries';
import type { xlsxType } from './endpoint';
import { firmEndpoints } from './firm';
import { generalEndpoints } from './general';
import { fillPath } from './path';
import { scheduleEndpoints } from './schedule';
import { switchingEndpoints } from './switching';
import { workerEndpoints } from './workers';

export { xlsxType, type Endpoint } from './endpoint';

/** The source of the server's routes, the app's typed calls, the OpenAPI file and the access tests. */
export const endpoints = {
  ...generalEndpoints,
  ...accountEndpoints,
  ...addressEndpoints,
  ...catalogueEndpoints,
  ...commonJobEndpoints,
  ...switchingEndpoints,
  ...firmEndpoints,
  ...bookingEndpoints,
  ...deliveryEndpoints,
  ...scheduleEndpoints,
  ...workerEndpoints,
  ...consultationEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export const endpointNames = Object.keys(endpoints) as EndpointName[];

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends EndpointName> = Record<
  ParamNames<Endpoints[Name]['path']>,
  string
>;

type Part = 'query' | 'body';

/** A part of the request as a caller writes it. */
export type InputOf<Name extends EndpointName, Of extends Part> =
  Endpoints[Name] extends Record<Of, infer Schema> ? z.input<Schema> : undefined;

/** A part of the request as a handler receives it: checked, trimmed and with its defaults. */
export type CheckedOf<Name extends EndpointName, Of extends Part> =
  Endpoints[Name] extends Record<Of, infer Schema> ? z.output<Schema> : undefined;

export type ResponseOf<Name extends EndpointName> = Endpoints[Name] extends {
  response: infer Schema;
}
  ? Schema extends z.ZodType
    ? z.output<Schema>
    : Schema extends typeof xlsxType | 'application/pdf'
      ? ArrayBuffer
      : string
  : void;

/** The arguments of a call. A part can be left out where the endpoint needs nothing in it. */
export type RequestOf<Name extends EndpointName, File = never> = Needed<'params', ParamsOf<Name>> &
  Needed<'query', InputOf<Name, 'query'>> &
  Needed<'body', InputOf<Name, 'body'>> &
  (Endpoints[Name] extends { file: string } ? { file: File } : { file?: undefined });

type Needed<Key extends string, Value> = undefined extends Value
  ? Partial<Record<Key, Value>>
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

export function pathOf(name: EndpointName, params?: Record<string, string>): string {
  return fillPath(endpoints[name].path, params);
}
