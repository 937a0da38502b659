/** Where the features meet. A handler that is missing here fails to compile. */
import { emptyJournal } from '../database';
import type { Services } from '../services';
import type { Handlers } from '../services/handlers';
import type { Chores } from '../services/housekeeping';
import { recallFutureInstants } from '../services/wrongClock';
import { accountHandlers, endIdleSessions, removeOldCodes, type AccountHooks } from './accounts';
import {
  bookingHandlers,
  bookingsHolding,
  cancelOrdersOfBlocked,
  hasBookings,
  lockBooking,
  proposeRevision,
  remindUnpaid,
  removeStaleDrafts,
  renameCustomer,
  scheduleHandlers,
  tellOfNewBankAccount,
  withdrawRevision,
  workerHandlers,
} from './bookings';
import { catalogueHandlers } from './catalogue';
import { commonJobHandlers } from './commonJobs';
import { consultationHandlers, hasConsultations, releaseConsultations } from './consultations';
import { deletionHandlers } from './deletion';
import { documentHandlers } from './documents';
import { firmHandlers } from './firm';
import { notificationHandlers, notify, pruneNotifications } from './notifications';
import { switchingHandlers } from './switching';
import { syncHandlers } from './sync';
import { removeUnusedUploads, uploadHandlers } from './uploads';

export { socketHandlers } from './consultations';

export type FeatureHandlers = Omit<Handlers, 'checkHealth' | 'getServerInfo'>;

export const accountHooks: AccountHooks = {
  hasRecords: async ({ db }, userId) =>
    (await hasBookings(db, userId)) || (await hasConsultations(db, userId)),
  onRenamed: renameCustomer,
  tellOperators: (tx, texts, aboutUserId) =>
    notify(tx, { to: { role: 'operator' }, kind: 'business', texts, aboutUserId }),
  onBlocked: cancelOrdersOfBlocked,
  onStaffDeactivated: releaseConsultations,
};

export function featureHandlers(services: Services): FeatureHandlers {
  const records = {
    ...consultationHandlers(services, {
      lockOrder: lockBooking,
      onRevised: proposeRevision,
      onWithdrawn: withdrawRevision,
    }),
    ...bookingHandlers(services),
  };
  return {
    ...accountHandlers(services, accountHooks),
    ...uploadHandlers(services),
    ...notificationHandlers(services),
    ...catalogueHandlers(services, { liveBookingsOf: ({ db }, id) => bookingsHolding(db, id) }),
    ...commonJobHandlers(services),
    ...firmHandlers(services, { onBankAccountChanged: tellOfNewBankAccount }),
    ...records,
    ...workerHandlers(services),
    ...documentHandlers(services, records),
    ...scheduleHandlers(services),
    ...deletionHandlers(services),
    ...switchingHandlers(services, featureHandlers),
    ...syncHandlers(services),
  };
}

export const chores: Chores = {
  recallFutureInstants,
  endIdleSessions,
  removeOldCodes,
  pruneNotifications,
  removeStaleDrafts,
  remindUnpaid,
  removeUnusedUploads,
  emptyJournal: ({ db }) => emptyJournal(db),
};
