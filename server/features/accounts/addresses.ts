import { randomUUID } from 'node:crypto';

import type { Address } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { mapPage, readPage, type Row } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';

const maxAddresses = 50;

export function addressHandlers(
  services: Services,
): Handlers<'listAddresses' | 'createAddress' | 'updateAddress' | 'deleteAddress'> {
  const { db } = services;
  return {
    async listAddresses({ user, query }) {
      const page = await readPage(
        db.selectFrom('addresses').selectAll().where('userId', '=', user.id),
        { by: { createdAt: 'integer', id: 'text' }, direction: 'asc', ...query },
      );
      return mapPage(page, present);
    },

    createAddress: ({ user, body }) =>
      transactAs(services, user, async (tx) => {
        if ((await countAddresses(tx, user.id)) >= maxAddresses) {
          throw new Refusal('TOO_MANY_RECORDS', { limit: maxAddresses });
        }
        return tx.db
          .insertInto('addresses')
          .values({ ...body, id: randomUUID(), userId: user.id, createdAt: tx.now })
          .returningAll()
          .executeTakeFirstOrThrow()
          .then(present);
      }),

    updateAddress: ({ user, params, body }) =>
      transactAs(services, user, (tx) =>
        tx.db
          .updateTable('addresses')
          // Restating the owner keeps the statement valid when the body is empty.
          .set({ ...body, userId: user.id })
          .where('id', '=', params.id)
          .where('userId', '=', user.id)
          .returningAll()
          .executeTakeFirstOrThrow(notFound)
          .then(present),
      ),

    deleteAddress: ({ user, params }) =>
      transactAs(services, user, async (tx) => {
        await tx.db
          .deleteFrom('addresses')
          .where('id', '=', params.id)
          .where('userId', '=', user.id)
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
      }),
  };
}

export async function countAddresses({ db }: Services, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('addresses')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

function present({
  id,
  userId,
  label,
  line,
  city,
  lat,
  lng,
  directions,
}: Row<'addresses'>): Address {
  return { id, userId, label, line, city, lat, lng, directions };
}
