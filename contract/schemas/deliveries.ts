import * as z from 'zod';

import { timeZones } from '../calendar';
import { place } from './addresses';
import { id } from './fields';
import { materialLine } from './job';

/** The delivery of what was ordered at first. A further one has the id of the change that added it. */
export const firstDeliveryId = 'first';
export const deliveryId = z.union([z.literal(firstDeliveryId), id]);

export const deliveryActions = ['setDeliveryDate', 'markDelivered', 'undoDelivered'] as const;
export type DeliveryAction = (typeof deliveryActions)[number];

const deliveryLine = materialLine.omit({ unitPriceIdr: true, changeId: true }).extend({
  /** How much of what was delivered a change has since taken off the order. */
  surplus: z.number().optional(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

export const delivery = z.object({
  id: z.string(),
  state: z.enum(['awaitingPayment', 'due', 'overdue', 'delivered']),
  /** The day for which it is planned. */
  date: z.string(),
  /** Until an operator sets the date, it follows the work. */
  isDateSet: z.boolean(),
  deliveredOn: z.string().nullable(),
  lines: z.array(deliveryLine),
  allowedActions: z.array(z.enum(deliveryActions)),
});
export type Delivery = z.infer<typeof delivery>;

export const listedDelivery = delivery.extend({
  /** From today in the job's city. Below zero, its date has passed. */
  daysAhead: z.number(),
  order: z.object({
    id: z.string(),
    code: z.string(),
    startDate: z.string(),
    timeZone: z.enum(timeZones),
    customerName: z.string().nullable(),
    customerPhone: z.string().nullable(),
    address: place.nullable(),
  }),
});
export type ListedDelivery = z.infer<typeof listedDelivery>;
