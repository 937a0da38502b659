import * as z from 'zod';

import { timeZones } from '../calendar';
import { normMaterialIds, normTrades } from '../estimator/normLinks';
import { isInIndonesia } from '../indonesia';
import { issueMessage } from '../issues';
import { limits } from '../limits';
import {
  clearableText,
  decimal,
  flag,
  id,
  latitude,
  listOf,
  longitude,
  name,
  phone,
  photoUrl,
  searchQuery,
  text,
  unitPrice,
  wholeNumber,
} from './fields';

/** Material Design icon names that an operator can give a trade. */
export const tradeIcons = [
  'hammer-wrench',
  'wall',
  'pipe-wrench',
  'lightning-bolt',
  'format-paint',
  'hand-saw',
  'view-grid',
  'home-roof',
  'air-conditioner',
  'fence',
  'shovel',
  'window-closed-variant',
  'flower',
  'broom',
  'key-variant',
  'water-pump',
] as const;
export type TradeIcon = (typeof tradeIcons)[number];

const entry = z.object({ id: z.string(), name: z.string(), active: z.boolean() });
const translatedEntry = entry.extend({ nameEn: z.string().nullable() });
const nameEn = clearableText(limits.materialNameLength);
const active = z.boolean().optional();

/** Lets a client name a new entry, so that sending it again saves that entry and adds no other. */
export const newEntryId = { id: id.optional() };

export const catalogueQuery = searchQuery.extend({ includeInactive: flag.optional() });

export const trade = translatedEntry.extend({
  /** Its place in the operator's order, lowest first. Equals go by name. */
  position: z.number(),
  dayRateIdr: z.number(),
  icon: z.enum(tradeIcons),
  /** The trades of the work norms that this one does. Each has one catalogue trade. */
  normTrades: z.array(z.enum(normTrades)),
});
export type Trade = z.infer<typeof trade>;

export const tradeInput = z.strictObject({
  name,
  nameEn,
  dayRateIdr: unitPrice,
  icon: z.enum(tradeIcons).optional(),
  normTrades: listOf(z.enum(normTrades), normTrades.length).optional(),
  active,
});

/** The trades in the order that customers see them in. */
export const tradeOrder = z.strictObject({ ids: listOf(id, limits.pageSize) });

/** Makes a material the default for one of the norms', and says how much one unit of it holds. */
const normLink = z.strictObject({
  normMaterial: z.enum(normMaterialIds),
  unitHolds: decimal(0, 1_000_000).positive(issueMessage('NOT_POSITIVE')),
});

export const material = translatedEntry.extend({
  unit: z.string(),
  priceIdr: z.number(),
  category: z.string().nullable(),
  normLink: normLink.nullable(),
  photoUrl: z.string().nullable(),
});
export type Material = z.infer<typeof material>;

export const materialInput = z.strictObject({
  name: text(limits.materialNameLength),
  nameEn,
  unit: text(limits.unitLength),
  priceIdr: unitPrice,
  category: clearableText(limits.nameLength),
  normLink: normLink.nullable().optional(),
  photoUrl: photoUrl.nullable().optional(),
  active,
});

/** From the end of the work, up to ten years. 0 is no warranty. */
export const warrantyDays = wholeNumber(0, 3_650);

export const premiumPackage = translatedEntry.extend({
  description: z.string(),
  descriptionEn: z.string().nullable(),
  priceIdr: z.number(),
  /** 0 where it adds no warranty. */
  warrantyDays: z.number(),
  /** It promises a progress report on every work day. */
  dailyReports: z.boolean(),
});
export type PremiumPackage = z.infer<typeof premiumPackage>;

export const packageInput = z.strictObject({
  name,
  nameEn,
  description: text(limits.descriptionLength),
  descriptionEn: clearableText(limits.descriptionLength),
  priceIdr: unitPrice,
  warrantyDays: warrantyDays.optional(),
  dailyReports: z.boolean().optional(),
  active,
});

export const worker = entry.extend({ tradeId: z.string(), phone: z.string(), city: z.string() });
export type Worker = z.infer<typeof worker>;

export const workerInput = z.strictObject({ name, tradeId: id, phone, city: name, active });

export const city = entry.extend({ lat: z.number(), lng: z.number(), timeZone: z.enum(timeZones) });
export type City = z.infer<typeof city>;

export const cityInput = z.strictObject({
  name,
  lat: latitude,
  lng: longitude,
  timeZone: z.enum(timeZones),
  active,
});

export const cityCentre = z
  .object({ lat: latitude, lng: longitude })
  .refine(isInIndonesia, { path: ['lat'], error: issueMessage('OUTSIDE_INDONESIA') });
