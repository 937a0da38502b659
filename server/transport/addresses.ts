import type { IncomingMessage } from 'node:http';

import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';
import type { Logger } from 'pino';

/** Gives the address that a request is counted under. */
export type AddressOf = (request: IncomingMessage) => string;

const forwardedHeaders = ['x-forwarded-for', 'x-forwarded-proto', 'forwarded'];

export function createAddressReader(trustedProxies: string[], log: Logger): AddressOf {
  const isTrusted = proxyAddr.compile(trustedProxies);
  let mayWarn = trustedProxies.length === 0;

  return (request) => {
    if (mayWarn && forwardedHeaders.some((name) => name in request.headers)) {
      mayWarn = false;
      log.warn(
        'Forwarded headers arrive and TRUST_PROXY is unset, so everyone behind the proxy shares its limits',
      );
    }
    // A connection that has already closed has no address.
    return subscriberOf(proxyAddr(request, isTrusted) ?? '');
  };
}

/** One IPv6 subscriber holds a whole /64, and may call from any address in it. */
function subscriberOf(address: string): string {
  if (!address.includes(':') || !ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
