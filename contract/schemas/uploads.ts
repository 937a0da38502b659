import * as z from 'zod';

import { text } from './fields';

export const uploadedPhoto = z.object({ url: z.string() });

export const photoQuery = z.strictObject({
  expires: text(20).optional(),
  signature: text(100).optional(),
  size: z.enum(['full', 'thumb']).default('full'),
});

/** The `details` of `UPLOAD_MISSING`: the links, as they were sent, that no longer lead anywhere. */
export interface MissingUploads {
  photoUrls: string[];
}
