import * as z from 'zod';

import { limits } from '../limits';
import { languages } from './accounts';
import { catalogueQuery } from './catalogue';
import { flag, joinedIds, name } from './fields';

/** For entries that have an English name. They are sorted by their names in this language. */
export const translatedQuery = catalogueQuery.extend({ language: z.enum(languages).optional() });

export const materialQuery = translatedQuery.extend({
  category: name.optional(),
  /** Only the categories that are linked to any of these trades. Where none is, all materials. */
  suits: joinedIds(limits.jobs).optional(),
  /** Only the defaults of the work norms, which is all that the estimator needs. */
  linked: flag.optional(),
  /** Only these. */
  ids: joinedIds(limits.materialLines).optional(),
});
