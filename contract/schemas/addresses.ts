import * as z from 'zod';

import { limits } from '../limits';
import { clearableText, id, latitude, longitude, name, text } from './fields';

export const addressInput = z.strictObject({
  label: name,
  line: text(limits.addressLength),
  city: name,
  lat: latitude,
  lng: longitude,
  /** Left out, a pin counts as placed unless it is at a served city's centre. */
  pinPlaced: z.boolean().optional(),
  directions: clearableText(limits.addressLength),
});

/** A repeat with the same `id` saves over the first. */
export const newAddress = addressInput.extend({ id: id.optional() });

export const place = z.object({
  label: z.string(),
  line: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** If false, `lat` and `lng` are only where the map opened. */
  pinPlaced: z.boolean(),
  directions: z.string().nullable(),
});
export type Place = z.infer<typeof place>;

export const address = place.extend({ id: z.string(), userId: z.string() });
export type Address = z.infer<typeof address>;
