import * as z from 'zod';

import { limits } from '../limits';
import {
  clearableText,
  id,
  instant,
  joinedIds,
  optionalText,
  pageQuery,
  photoUrl,
  text,
  wholeNumber,
} from './fields';
import { plan } from './plans';
import { askedRoom } from './room';

export const consultationStatuses = ['open', 'claimed', 'closed'] as const;
export type ConsultationStatus = (typeof consultationStatuses)[number];

const seq = wholeNumber(0, 2 ** 31 - 1);

/** A change of hands, or the end. It is no message, and so takes no `seq` of its own. */
export const milestone = z.object({
  kind: z.enum(['claimed', 'released', 'closedByCustomer', 'closedByConsultant']),
  /** The latest message at the time, or 0. */
  afterSeq: z.number(),
  consultantName: z.string().nullable(),
  at: instant,
});
export type Milestone = z.infer<typeof milestone>;

/** In the queue, the customer's name and all that went on are withheld until the claim. */
export const consultation = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string().nullable(),
  consultantId: z.string().nullable(),
  consultantName: z.string().nullable(),
  topic: z.string(),
  addressId: z.string().nullable(),
  city: z.string().nullable(),
  room: askedRoom.nullable(),
  status: z.enum(consultationStatuses),
  lastSeq: z.number(),
  unreadCount: z.number(),
  lastMessage: z
    .object({
      kind: z.enum(['text', 'photo', 'plan']),
      excerpt: z.string(),
      senderId: z.string(),
      senderName: z.string().nullable(),
      sentAt: instant,
    })
    .nullable(),
  milestones: z.array(milestone),
  /** Since when the customer has waited for a consultant or for an answer. */
  waitingSince: instant.nullable(),
  createdAt: instant,
});
export type Consultation = z.infer<typeof consultation>;

/** The client's own `id` makes a retry safe, and a retry saves what it changed. */
export const consultationInput = z.strictObject({
  id: id.optional(),
  topic: text(limits.topicLength),
  addressId: id.nullable().optional(),
  /** Where the job is, when no saved address says so. */
  city: clearableText(limits.nameLength),
  room: askedRoom.nullable().optional(),
});

/** As many as fit a URL with room to spare. */
export const consultationIdsAtOnce = 100;

export const consultationQuery = pageQuery.extend({
  scope: z.enum(['queue', 'mine']).optional(),
  /** Only these, separated by commas. */
  ids: joinedIds(consultationIdsAtOnce).optional(),
});

export const consultationCommand = z.strictObject({
  action: z.enum(['claim', 'release', 'close']),
});

export const readMark = z.strictObject({ seq });

export const message = z.object({
  id: z.string(),
  consultationId: z.string(),
  /** Counts from 1 without gaps, so a missed message shows. */
  seq: z.number(),
  clientId: z.string(),
  senderId: z.string(),
  /** As it was when the message was sent. */
  senderName: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  planId: z.string().nullable(),
  plan: plan.nullable(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

export const messageInput = z.strictObject({
  clientId: text(100),
  consultationId: id,
  text: optionalText(limits.messageLength).nullish(),
  photoUrl: photoUrl.nullish(),
});
export type MessageInput = z.infer<typeof messageInput>;

export const messageQuery = pageQuery.extend({
  afterSeq: z.coerce.number<number>().pipe(seq).optional(),
});
