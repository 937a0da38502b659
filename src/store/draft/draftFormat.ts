import * as z from 'zod';

import {
  jobPictures,
  limits,
  materialLine,
  packageTerms,
  photoPath,
  place,
  pricedTrade,
} from '#contract';

import type { StoredFormat } from '../session/storedValue';

const photo = z.object({
  /** Also names its copy on this device. */
  id: z.string(),
  /** Null until the server has it. */
  url: z.string().nullable(),
});
export type DraftPhoto = z.infer<typeof photo>;

const priceChange = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  wasIdr: z.number(),
  priceIdr: z.number(),
  hasNewTerms: z.boolean(),
});
export type PriceChange = z.infer<typeof priceChange>;

const job = z.object({
  /** Tells it from the others on this device. */
  key: z.string(),
  trade: pricedTrade.extend({ id: z.string() }).nullable(),
  workerCount: z.number().catch(1),
  days: z.number().catch(1),
  alongside: z.boolean().default(false),
  waitDays: z.number().default(0),
});
export type DraftJob = z.infer<typeof job>;

/** What the plan brought, so that its revision can replace that and leave what she added. */
const plan = z.object({
  id: z.string(),
  title: z.string(),
  jobKeys: z.array(z.string()),
  materialIds: z.array(z.string()),
});

/** The ready content that it began as, other than a plan. */
const origin = z.object({
  kind: z.enum(['commonJob', 'earlierOrder']),
  /** Tells whether she has changed that content since. */
  fingerprint: z.string(),
  /** The common job's, as she saw it on Home. */
  picture: z.enum(jobPictures).optional().catch(undefined),
});

const leftOut = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  reason: z.enum(['withdrawn', 'custom', 'noRoom', 'address']),
});
export type LeftOut = z.infer<typeof leftOut>;

/** Those who did the order that this one repeats. */
const earlierCrew = z.object({
  workers: z.array(z.object({ id: z.string(), name: z.string(), tradeId: z.string() })),
  isAskedFor: z.boolean(),
});

/** What an operator takes down in place of an account and its saved address. */
const phoneIn = z.object({ phone: z.string(), name: z.string(), address: place.nullable() });
export type PhoneIn = z.infer<typeof phoneIn>;

const draft = z.object({
  /** Becomes the booking's id, which is what makes retrying safe. */
  id: z.string(),
  title: z.string(),
  jobs: z.array(job).min(1).max(limits.jobs),
  startDate: z.string().nullable(),
  description: z.string(),
  photos: z.array(photo),
  addressId: z.string().nullable(),
  materials: z.array(materialLine),
  premiumPackage: packageTerms.extend({ id: z.string(), priceIdr: z.number() }).nullable(),
  plan: plan.nullable(),
  origin: origin.nullable().default(null),
  earlierCrew: earlierCrew.nullable().default(null),
  phoneIn: phoneIn.nullable().default(null),
  /** What she would expect in it and is not there, until she has taken note. */
  leftOut: z.array(leftOut).default([]),
  /** What has changed since she chose it, until she has taken note. */
  priceChanges: z.array(priceChange),
});

/** The order being put together. It carries names and prices, so it can be totalled offline. */
export type Draft = z.infer<typeof draft>;

/** Version 1 held only the links of photos that had been uploaded. */
function withPhotoIds({ photoUrls, ...rest }: { photoUrls: unknown }): { photos: DraftPhoto[] } {
  const urls = z.array(z.string()).catch([]).parse(photoUrls);
  return { ...rest, photos: urls.map((url) => ({ id: photoPath(url).slice(-36), url })) };
}

interface OneJobDraft extends Pick<DraftJob, 'trade' | 'workerCount' | 'days'> {
  materials: unknown;
  planId: string | null;
}

/** Version 2 held one job, and of its plan only the id. */
function withJobs({ trade, workerCount, days, planId, ...rest }: OneJobDraft): object {
  const key = 'first';
  const lines = z.array(materialLine).catch([]).parse(rest.materials);
  const materialIds = lines.map(({ materialId }) => materialId);
  return {
    ...rest,
    jobs: [{ key, trade, workerCount, days }],
    plan: planId && { id: planId, title: '', jobKeys: [key], materialIds },
  };
}

export const draftFormat: StoredFormat<Draft> = {
  schema: draft,
  upgrades: [withPhotoIds, withJobs],
};
