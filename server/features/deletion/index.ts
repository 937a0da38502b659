import { emptyJournal } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';
import { eraseAccount, signOutEverywhere } from '../accounts';
import { leaveBookings, previewLeaving } from '../bookings';
import { eraseConsultations } from '../consultations';
import { eraseUploadsOf } from '../uploads';

export function deletionHandlers(services: Services): Handlers<'previewDeletion' | 'deleteMe'> {
  return {
    previewDeletion: ({ user }) => previewLeaving(services.db, user.id),

    deleteMe: ({ user, body }) =>
      transactAs(services, user, async (tx) => {
        // First, so that a draft being saved at this moment is either there to remove or refused.
        await signOutEverywhere(tx, user.id);
        await leaveBookings(tx, user, body?.refundAccount);
        await eraseConsultations(tx, user.id);
        await eraseUploadsOf(tx, user.id);
        await eraseAccount(tx, user.id);
        // Their devices then look for what they hold of her.
        tx.emit({ roles: ['operator'] }, 'resync', {});
        tx.afterCommit(({ db }) => emptyJournal(db));
      }),
  };
}
