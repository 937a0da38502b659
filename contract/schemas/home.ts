import * as z from 'zod';

import { booking } from './bookings';
import { trade } from './catalogue';
import { commonJob } from './commonJobs';
import { pageOf } from './fields';

/** What a customer's Home opens on. Each is the first page of its own call, the orders `withoutCrews`. */
export const homeLists = z.object({
  trades: pageOf(trade),
  commonJobs: pageOf(commonJob),
  activeOrders: pageOf(booking),
  orders: pageOf(booking),
});
export type HomeLists = z.infer<typeof homeLists>;
