import { settings, settingsChanges, setupChecklist } from '../schemas/business';
import { consultants, customers, everyone, operators, type EndpointTable } from './endpoint';

const document = { method: 'GET', response: 'application/pdf', perMinute: 20 } as const;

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
  getBookingDocument: {
    ...document,
    summary: 'Get a booking’s quote, invoice or receipt, whichever it has now',
    path: '/bookings/:id/document',
    access: [...customers, ...operators],
  },
  getPlanDocument: {
    ...document,
    summary: 'Get a plan as a quote',
    path: '/plans/:id/document',
    access: [...customers, ...consultants],
  },
} as const satisfies EndpointTable;
