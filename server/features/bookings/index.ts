import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { actOnBooking } from './commands';
import { countBookings } from './counts';
import { listCrewOptions } from './crewOptions';
import { readBooking } from './detail';
import { saveDraft } from './drafts';
import { exportCsv, exportWorkbook } from './export/files';
import { listBookings } from './lists';
import { addPayment, decidePayment } from './payments';

export { bookingsHolding } from './crew';
export { renameCustomer } from './customerSearch';
export { removeStaleDrafts } from './draftRemoval';
export { hasBookings, leaveBookings, previewLeaving } from './leaving';
export { remindUnpaid, tellOfNewBankAccount } from './reminders';
export { cancelOrdersOfBlocked } from './wholesale';

export function bookingHandlers(
  services: Services,
): Handlers<
  | 'createBooking'
  | 'listBookings'
  | 'countBookings'
  | 'exportBookings'
  | 'exportWorkbook'
  | 'getBooking'
  | 'actOnBooking'
  | 'listCrewOptions'
  | 'addPayment'
  | 'decidePayment'
> {
  return {
    createBooking: ({ user, body }) => saveDraft(services, user, body),
    listBookings: (call) => listBookings(services, call),
    countBookings: () => countBookings(services),
    exportBookings: async (call) => exportCsv(services, call),
    exportWorkbook: (call) => exportWorkbook(services, call),
    getBooking: ({ user, params }) => readBooking(services, user, params.id),
    actOnBooking: ({ user, params, body }) => actOnBooking(services, { user, id: params.id }, body),
    listCrewOptions: (call) => listCrewOptions(services, call),
    addPayment: (call) => addPayment(services, call),
    decidePayment: (call) => decidePayment(services, call),
  };
}
