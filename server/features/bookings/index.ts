import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { reportProblem } from './aftercare/problems';
import { actOnProblem } from './aftercare/problemSteps';
import { listProblems, listReports } from './aftercare/reading';
import { postReport } from './aftercare/reports';
import { previewChange } from './changes/revisions';
import { actOnBooking } from './commands';
import { countBookings } from './counts';
import { listCrewOptions, suggestCrews } from './crewOptions';
import { listDeliveries } from './deliveries/reading';
import { readBooking } from './detail';
import { saveDraft } from './drafts';
import { exportCsv, exportWorkbook } from './export/files';
import { listBookings } from './lists';
import { findBookingsOnDates } from './onDates';
import { addPayment, decidePayment } from './payments';

export { lockBooking } from './change';
export { proposeRevision, withdrawRevision } from './changes/revisions';
export { bookingsHolding } from './crew';
export { renameCustomer } from './customerSearch';
export { removeStaleDrafts } from './draftRemoval';
export { hasBookings, leaveBookings, previewLeaving } from './leaving';
export { remindUnpaid, tellOfNewBankAccount } from './notices/reminders';
export { scheduleHandlers } from './schedule';
export { cancelOrdersOfBlocked } from './wholesale';
export { workerHandlers } from './workers/handlers';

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
  | 'suggestCrews'
  | 'findBookingsOnDates'
  | 'listDeliveries'
  | 'previewChange'
  | 'addPayment'
  | 'decidePayment'
  | 'postReport'
  | 'listReports'
  | 'reportProblem'
  | 'listProblems'
  | 'actOnProblem'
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
    suggestCrews: (call) => suggestCrews(services, call),
    findBookingsOnDates: ({ query }) => findBookingsOnDates(services, query),
    listDeliveries: () => listDeliveries(services),
    previewChange: (call) => previewChange(services, call),
    addPayment: (call) => addPayment(services, call),
    decidePayment: (call) => decidePayment(services, call),
    postReport: (call) => postReport(services, call),
    listReports: (call) => listReports(services, call),
    reportProblem: (call) => reportProblem(services, call),
    listProblems: (call) => listProblems(services, call),
    actOnProblem: (call) => actOnProblem(services, call),
  };
}
