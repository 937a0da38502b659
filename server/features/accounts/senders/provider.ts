import * as z from 'zod';

import { second } from '../../../basics/time';

const refusalBody = z.union([
  z.object({ error: z.object({ code: z.number() }) }).transform(({ error }) => error.code),
  z.object({ code: z.number() }).transform(({ code }) => code),
]);

/** Posts a message. Of a refusal only the provider's error code is kept: its text can quote the number. */
export async function postToProvider(
  provider: string,
  url: string,
  request: Pick<RequestInit, 'headers' | 'body'>,
): Promise<void> {
  const signal = AbortSignal.timeout(10 * second);
  const response = await fetch(url, { ...request, method: 'POST', redirect: 'error', signal });
  const body = await response.json().catch(() => undefined);
  if (response.ok) return;

  const code = refusalBody.safeParse(body).data;
  throw Object.assign(new Error(`${provider} answered ${response.status}`), { code });
}
