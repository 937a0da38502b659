import { dateRange } from '../schemas/business';
import {
  schedule,
  scheduleQuery,
  timeOffInput,
  timeOffList,
  timeOffPreview,
} from '../schemas/schedule';
import { operators, type EndpointTable } from './endpoint';

export const scheduleEndpoints = {
  getSchedule: {
    summary: "Read every worker's seven days, and the jobs that lack workers",
    method: 'GET',
    path: '/schedule',
    access: operators,
    query: scheduleQuery,
    response: schedule,
  },
  listTimeOff: {
    summary: "List a worker's time off that is not yet over",
    method: 'GET',
    path: '/catalogue/workers/:id/time-off',
    access: operators,
    response: timeOffList,
  },
  previewTimeOff: {
    summary: 'See which jobs time off would leave short, and who is free to stand in',
    method: 'GET',
    path: '/catalogue/workers/:id/time-off/preview',
    access: operators,
    query: dateRange,
    response: timeOffPreview,
  },
  addTimeOff: {
    summary: 'Mark a worker off for some days, and restaff the jobs that hold him',
    method: 'POST',
    path: '/catalogue/workers/:id/time-off',
    access: operators,
    body: timeOffInput,
    response: timeOffList,
    creates: true,
  },
  removeTimeOff: {
    summary: 'Take time off back, and give him his days again',
    method: 'DELETE',
    path: '/catalogue/workers/:id/time-off',
    access: operators,
    query: dateRange,
  },
} as const satisfies EndpointTable;
