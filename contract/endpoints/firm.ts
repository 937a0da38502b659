import { settings, settingsChanges, setupChecklist } from '../schemas/business';
import { everyone, operators, type EndpointTable } from './endpoint';

export const firmEndpoints = {
  getSettings: {
    summary: 'Read the firm’s settings',
    method: 'GET',
    path: '/settings',
    access: everyone,
    response: settings,
  },
  updateSettings: {
    summary: 'Change the firm’s settings',
    method: 'PATCH',
    path: '/settings',
    access: operators,
    body: settingsChanges,
    response: settings,
  },
  getSetupChecklist: {
    summary: 'See what is missing before customers can book',
    method: 'GET',
    path: '/setup',
    access: operators,
    response: setupChecklist,
  },
} as const satisfies EndpointTable;
