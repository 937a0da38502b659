/** What a device asks in order to keep its badges and its saved copies true. */
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { countChats } from '../consultations';
import { countUnreadNotifications } from '../notifications';

export function syncHandlers({ db }: Services): Handlers<'getBadges' | 'findErasedCustomers'> {
  return {
    getBadges: async ({ user }) => ({
      unreadNotifications: await countUnreadNotifications(db, user.id),
      ...(await countChats(db, user)),
    }),

    async findErasedCustomers({ query: { ids } }) {
      const present = await db.selectFrom('users').select('id').where('id', 'in', ids).execute();
      return { ids: ids.filter((id) => !present.some((user) => user.id === id)) };
    },
  };
}
