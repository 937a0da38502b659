import type { Services } from '../../../services';
import type { Handlers } from '../../../services/handlers';
import { addTimeOff, removeTimeOff } from './timeOff';
import { listTimeOff, previewTimeOff } from './timeOffReading';
import { readSchedule } from './week';

export function scheduleHandlers(
  services: Services,
): Handlers<'getSchedule' | 'listTimeOff' | 'previewTimeOff' | 'addTimeOff' | 'removeTimeOff'> {
  return {
    getSchedule: ({ query }) => readSchedule(services, query.from),
    listTimeOff: ({ params }) => listTimeOff(services, params.id),
    previewTimeOff: ({ params, query }) => previewTimeOff(services, params.id, query),
    addTimeOff: (call) => addTimeOff(services, call),
    removeTimeOff: (call) => removeTimeOff(services, call),
  };
}
