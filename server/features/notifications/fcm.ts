import { GoogleAuth } from 'google-auth-library';
import * as z from 'zod';

import type { Notification } from '#contract';

import { shorten } from '../../basics/shorten';
import { minute, second } from '../../basics/time';

export interface FcmOptions {
  baseUrl: string;
  projectId: string;
  accessToken(): Promise<string>;
}

export type Push = Pick<Notification, 'id' | 'title' | 'body' | 'bookingId' | 'consultationId'>;

export type PushOutcome =
  | { result: 'sent' }
  | { result: 'deadToken' }
  /** Trying again cannot help: the request or the credentials are at fault. */
  | { result: 'rejected'; reason: string }
  | { result: 'later'; reason: string; atLeastMs: number };

export type SendPush = (token: string, push: Push) => Promise<PushOutcome>;

const fcmTimeoutMs = 15 * second;
const quotaWaitMs = minute;
const androidChannel = 'renovasi';

const fcmFailure = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .default([]),
  }),
});
type FcmFailure = z.infer<typeof fcmFailure>['error'];

/** The real service, signed in to with a service account's key file. */
export function googleFcm(projectId: string, keyFile: string): FcmOptions {
  const auth = new GoogleAuth({
    keyFile,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    clientOptions: { transporterOptions: { timeout: fcmTimeoutMs } },
  });
  return {
    baseUrl: 'https://fcm.googleapis.com',
    projectId,
    accessToken: async () => z.string().parse(await auth.getAccessToken()),
  };
}

/** Sends through FCM HTTP v1. It never rejects: every failure is an outcome. */
export function fcmSender({ baseUrl, projectId, accessToken }: FcmOptions): SendPush {
  const url = `${baseUrl}/v1/projects/${encodeURIComponent(projectId)}/messages:send`;
  return async (token, push) => {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: messageFor(token, push) }),
        signal: AbortSignal.timeout(fcmTimeoutMs),
      });
      return await outcomeOf(response);
    } catch (error) {
      return { result: 'later', reason: String(error), atLeastMs: 0 };
    }
  };
}

function messageFor(token: string, push: Push): object {
  // A chat keeps one entry in the tray, and a push repeated after a crash replaces itself.
  const trayEntry = push.consultationId ?? push.id;
  return {
    token,
    // A character takes at most six bytes as JSON, so these always fit FCM's 4,096.
    notification: { title: shorten(push.title, 100), body: shorten(push.body, 450) },
    data: {
      notificationId: push.id,
      ...(push.bookingId && { bookingId: push.bookingId }),
      ...(push.consultationId && { consultationId: push.consultationId }),
    },
    android: {
      priority: 'high',
      notification: { channel_id: androidChannel, tag: trayEntry },
    },
    // A UUID is well within the 64 bytes that APNs allows.
    apns: { headers: { 'apns-collapse-id': trayEntry }, payload: { aps: { sound: 'default' } } },
  };
}

async function outcomeOf(response: Response): Promise<PushOutcome> {
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return { result: 'sent' };

  const { status } = response;
  const failure = fcmFailure.safeParse(body).data?.error ?? { message: '', details: [] };
  const code = failure.details.find(({ errorCode }) => errorCode)?.errorCode;
  const reason = `${status} ${code ?? response.statusText}`;

  // A bare 404 is a wrong project id, which must not cost anyone their token.
  if (code === 'UNREGISTERED' || (status === 400 && blamesToken(failure))) {
    return { result: 'deadToken' };
  }
  if (status !== 429 && status < 500) return { result: 'rejected', reason };
  const atLeastMs = retryAfterMs(response.headers) ?? (status === 429 ? quotaWaitMs : 0);
  return { result: 'later', reason, atLeastMs };
}

/** A malformed token and a mistake in the payload share one error code. */
function blamesToken({ message, details }: FcmFailure): boolean {
  const violations = details.flatMap(({ fieldViolations }) => fieldViolations);
  return violations.length > 0
    ? violations.every(({ field }) => field === 'message.token')
    : /registration token/i.test(message);
}

/** `Retry-After` holds seconds or a date. A date is read against the sender's own clock. */
function retryAfterMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const ms = /^\d+$/.test(value)
    ? Number(value) * second
    : Date.parse(value) - Date.parse(headers.get('date') ?? '');
  return Number.isNaN(ms) ? undefined : ms;
}
