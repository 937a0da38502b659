/**
 * Release builds hold this module's result in its place (`scripts/precomputed.js`), so that the app
 * starts without building the endpoint table's schemas. It can therefore export only plain data.
 */
import { endpoints, xlsxType, type Endpoint, type EndpointName } from '#contract';

export interface Route extends Pick<Endpoint, 'method' | 'path'> {
  /** Left out where the answer is JSON, or nothing. */
  download?: 'bytes' | 'text';
}

function routeOf({ method, path, response }: Endpoint): Route {
  if (typeof response !== 'string') return { method, path };
  const isBytes = response === xlsxType || response === 'application/pdf';
  return { method, path, download: isBytes ? 'bytes' : 'text' };
}

export const routes = Object.fromEntries(
  Object.entries(endpoints).map(([name, endpoint]) => [name, routeOf(endpoint)]),
) as Record<EndpointName, Route>;
