import * as z from 'zod';

import { listedDelivery } from '../schemas/deliveries';
import { operators, type EndpointTable } from './endpoint';

export const deliveryEndpoints = {
  listDeliveries: {
    summary: "List the coming week's deliveries, after those that are overdue",
    method: 'GET',
    path: '/deliveries',
    access: operators,
    response: z.object({ deliveries: z.array(listedDelivery) }),
  },
} as const satisfies EndpointTable;
