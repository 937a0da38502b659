import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import * as z from 'zod';

import type { FcmOptions } from '../features/notifications';
import { listenOnLoopback } from './ports';

const projectId = 'renovasi-test';
const accessToken = 'stand-in-access-token';
const maxPayloadBytes = 4_096;

const dataKey = z.string().refine((key) => !/^(from$|gcm|google)/.test(key), 'Reserved key');

const collapseId = z.string().refine((id) => Buffer.byteLength(id) <= 64, 'BadCollapseId');

const sendRequest = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z.record(dataKey, z.string()),
    android: z.strictObject({
      priority: z.enum(['normal', 'high']),
      notification: z.strictObject({ channel_id: z.string(), tag: z.string() }).partial(),
    }),
    apns: z
      .strictObject({
        headers: z.strictObject({ 'apns-collapse-id': collapseId }).optional(),
        payload: z.looseObject({ aps: z.looseObject({}) }),
      })
      .optional(),
  }),
});
export type FcmMessage = z.infer<typeof sendRequest>['message'];

interface Answer {
  status: number;
  body: object;
  retryAfter?: string;
}

function failure(status: number, errorCode: string, message: string, field?: string): Answer {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...(field
      ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] }]
      : []),
  ];
  return { status, body: { error: { code: status, message, details } } };
}

const badToken = 'The registration token is not a valid FCM registration token';

/** FCM's documented refusals. */
export const fcmFailures = {
  unregistered: failure(404, 'UNREGISTERED', 'Requested entity was not found.'),
  unknownProject: { status: 404, body: { error: { code: 404, message: 'Not found.' } } },
  badToken: failure(400, 'INVALID_ARGUMENT', badToken),
  badTokenField: failure(400, 'INVALID_ARGUMENT', badToken, 'message.token'),
  badPayload: failure(400, 'INVALID_ARGUMENT', 'Invalid value', 'message.data[0].value'),
  tooBig: failure(400, 'INVALID_ARGUMENT', 'Message is too big'),
  thirdPartyAuth: failure(401, 'THIRD_PARTY_AUTH_ERROR', 'Auth error from APNS'),
  senderMismatch: failure(403, 'SENDER_ID_MISMATCH', 'SenderId mismatch'),
  quotaExceeded: failure(429, 'QUOTA_EXCEEDED', 'Quota exceeded.'),
  internal: failure(500, 'INTERNAL', 'Internal error encountered.'),
  unavailable: failure(503, 'UNAVAILABLE', 'The service is currently unavailable.'),
} satisfies Record<string, Answer>;

interface FcmStandIn {
  options: FcmOptions;
  /** The well-formed requests, whether or not they were then refused. */
  attempts: FcmMessage[];
  delivered: FcmMessage[];
  /** Refuses the next request for this token. Calls add up. */
  refuseNext(token: string, answer: Answer): void;
  close(): Promise<void>;
}

/** FCM HTTP v1 on loopback, built from its documentation. It refuses what FCM would refuse. */
export async function startFcmStandIn(): Promise<FcmStandIn> {
  const attempts: FcmMessage[] = [];
  const delivered: FcmMessage[] = [];
  const refusals = new Map<string, Answer[]>();

  async function answerTo(request: IncomingMessage): Promise<Answer> {
    if (request.method !== 'POST' || request.url !== `/v1/projects/${projectId}/messages:send`) {
      return fcmFailures.unknownProject;
    }
    if (request.headers.authorization !== `Bearer ${accessToken}`) {
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    }
    const message = sendRequest.safeParse(await json(request).catch(() => null)).data?.message;
    if (!message) return fcmFailures.badPayload;
    const payload = JSON.stringify([message.notification, message.data]);
    if (Buffer.byteLength(payload) > maxPayloadBytes) return fcmFailures.tooBig;

    attempts.push(message);
    const refusal = refusals.get(message.token)?.shift();
    if (refusal) return refusal;
    delivered.push(message);
    return { status: 200, body: { name: `projects/${projectId}/messages/${delivered.length}` } };
  }

  const server = createServer((request, response) => {
    void answerTo(request).then(({ status, body, retryAfter }) => {
      if (retryAfter) response.setHeader('retry-after', retryAfter);
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    });
  });
  const port = await listenOnLoopback(server);

  return {
    options: {
      baseUrl: `http://127.0.0.1:${port}`,
      projectId,
      accessToken: () => Promise.resolve(accessToken),
    },
    attempts,
    delivered,
    refuseNext: (token, answer) => refusals.set(token, [...(refusals.get(token) ?? []), answer]),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
