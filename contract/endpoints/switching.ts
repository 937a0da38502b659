import { entrySwitch, switchOutcome } from '../schemas/switching';
import { operators, type EndpointTable } from './endpoint';

export const switchingEndpoints = {
  switchEntries: {
    summary: 'Switch several catalogue entries on or off',
    method: 'PATCH',
    path: '/catalogue',
    access: operators,
    body: entrySwitch,
    response: switchOutcome,
  },
} as const satisfies EndpointTable;
