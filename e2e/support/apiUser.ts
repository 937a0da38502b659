import type { SignedIn } from '#contract';

import { createClient, type ApiClient } from '../../server/testing/client';

export const demoPhones = {
  customer: '+628000000001',
  consultant: '+628000000002',
  operator: '+628000000003',
} as const;

/** Someone who sets a scene through the API, for a test about other screens. */
export type ApiUser = SignedIn & ApiClient;

/** Signs in to a demo server. A number that it has not seen becomes a customer with this name. */
export async function signInToDemo(
  url: string,
  phone: string,
  name = 'Sample Customer',
): Promise<ApiUser> {
  const anonymous = createClient(url);
  const { demoCode } = await anonymous.call('requestCode', { body: { phone } });
  const { token, user } = await anonymous.call('verifyCode', { body: { phone, code: demoCode! } });
  const client = createClient(url, token);
  const named = await client.call('updateMe', {
    body: { name: user.name ?? name, language: 'en' },
  });
  return { ...client, token, user: named };
}

/** Tests start orders so many days from now, which on some dates is the demo's Idul Fitri. */
export async function clearClosedDates(url: string): Promise<void> {
  const operator = await signInToDemo(url, demoPhones.operator);
  await operator.call('updateSettings', { body: { closedDates: [] } });
}
