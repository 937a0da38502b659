import * as z from 'zod';

import { limits } from '../limits';
import { clearableText, latitude, longitude, name, text } from './fields';

export const addressInput = z.strictObject({
  label: name,
  line: text(limits.addressLength),
  city: name,
  lat: latitude,
  lng: longitude,
  directions: clearableText(limits.addressLength),
});

export const place = z.object({
  label: z.string(),
  line: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  directions: z.string().nullable(),
});
export type Place = z.infer<typeof place>;

export const address = place.extend({ id: z.string(), userId: z.string() });
export type Address = z.infer<typeof address>;
