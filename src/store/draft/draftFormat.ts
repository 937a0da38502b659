import * as z from 'zod';

import { materialLine, packageTerms, photoPath, pricedTrade } from '#contract';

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

const draft = z.object({
  /** Becomes the booking's id, which is what makes retrying safe. */
  id: z.string(),
  trade: pricedTrade.extend({ id: z.string() }).nullable(),
  workerCount: z.number(),
  days: z.number(),
  startDate: z.string().nullable(),
  description: z.string(),
  photos: z.array(photo),
  addressId: z.string().nullable(),
  materials: z.array(materialLine),
  premiumPackage: packageTerms.extend({ id: z.string(), priceIdr: z.number() }).nullable(),
  planId: z.string().nullable(),
  /** What has changed since she chose it, until she has taken note. */
  priceChanges: z.array(priceChange),
});

/** The order being put together. It carries names and prices, so it can be totalled offline. */
export type Draft = z.infer<typeof draft>;

/** Version 1 held only the links of photos that had been uploaded. */
function withPhotoIds({ photoUrls, ...rest }: { photoUrls: string[] }): { photos: DraftPhoto[] } {
  return { ...rest, photos: photoUrls.map((url) => ({ id: photoPath(url).slice(-36), url })) };
}

export const draftFormat: StoredFormat<Draft> = { schema: draft, upgrades: [withPhotoIds] };
