/** Where the features meet. A handler that is missing here fails to compile. */
import { accountHandlers, endIdleSessions, removeOldCodes, type AccountHooks } from './accounts';
import {
  bookingHandlers,
  bookingsHolding,
  hasBookings,
  removeStaleDrafts,
  renameCustomer,
} from './bookings';
import { catalogueHandlers } from './catalogue';
import { consultationHandlers, hasConsultations, releaseConsultations } from './consultations';
import { emptyJournal } from './database';
import { deletionHandlers } from './deletion';
import type { Handlers } from './handlers';
import type { HousekeepingJobs } from './housekeeping';
import { notificationHandlers, pruneNotifications } from './notifications';
import type { Services } from './services';
import { removeUnusedUploads, uploadHandlers } from './uploads';

export { socketHandlers } from './consultations';

export type FeatureHandlers = Omit<Handlers, 'checkHealth' | 'getServerInfo'>;

export const accountHooks: AccountHooks = {
  hasRecords: async ({ db }, userId) =>
    (await hasBookings(db, userId)) || (await hasConsultations(db, userId)),
  onRenamed: renameCustomer,
  onStaffDeactivated: releaseConsultations,
};

export function featureHandlers(services: Services): FeatureHandlers {
  return {
    ...accountHandlers(services, accountHooks),
    ...uploadHandlers(services),
    ...notificationHandlers(services),
    ...catalogueHandlers(services, { liveBookingsOf: ({ db }, id) => bookingsHolding(db, id) }),
    ...consultationHandlers(services),
    ...bookingHandlers(services),
    ...deletionHandlers(services),
  };
}

export const housekeepingJobs: HousekeepingJobs = {
  endIdleSessions,
  removeOldCodes,
  pruneNotifications,
  removeStaleDrafts,
  removeUnusedUploads,
  emptyJournal: ({ db }) => emptyJournal(db),
};
