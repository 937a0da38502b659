import { randomUUID } from 'node:crypto';

import {
  cityKey,
  defaultCentre,
  foldText,
  type Address,
  type CheckedOf,
  type Place,
} from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { mapPage, readPage, type Row } from '../../database';
import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';

const maxAddresses = 50;

type Point = Pick<Place, 'lat' | 'lng'>;

export function addressHandlers(
  services: Services,
): Handlers<'listAddresses' | 'createAddress' | 'updateAddress' | 'deleteAddress'> {
  const { db } = services;

  function change<Result>(user: Caller, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return transactAs(services, user, (tx) => {
      tx.emit({ userIds: [user.id] }, 'addresses:changed', {});
      return work(tx);
    });
  }

  return {
    async listAddresses({ user, query }) {
      const page = await readPage(
        db.selectFrom('addresses').selectAll().where('userId', '=', user.id),
        { by: { createdAt: 'integer', id: 'text' }, direction: 'asc', ...query },
      );
      return mapPage(page, present);
    },

    createAddress: ({ user, body: { id = randomUUID(), ...body } }) =>
      change(user, async (tx) => {
        const earlier = await findOwn(tx, user, id);
        if (earlier) return update(tx, earlier, { ...body, directions: body.directions ?? null });
        if ((await countAddresses(tx, user.id)) >= maxAddresses) {
          throw new Refusal('TOO_MANY_RECORDS', { limit: maxAddresses });
        }
        const place = await placeOf(tx, body);
        return (
          tx.db
            .insertInto('addresses')
            .values({ ...place, id, userId: user.id, createdAt: tx.now })
            // The id is someone else's.
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returningAll()
            .executeTakeFirstOrThrow(notFound)
            .then(present)
        );
      }),

    updateAddress: ({ user, params, body }) =>
      change(user, async (tx) => {
        const before = await findOwn(tx, user, params.id);
        if (!before) throw notFound();
        return update(tx, before, body);
      }),

    deleteAddress: ({ user, params }) =>
      change(user, async (tx) => {
        await tx.db
          .deleteFrom('addresses')
          .where('id', '=', params.id)
          .where('userId', '=', user.id)
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
      }),
  };
}

export async function placeOf(
  services: Pick<Services, 'db'>,
  { label, line, city, lat, lng, ...given }: Omit<CheckedOf<'createAddress', 'body'>, 'id'>,
): Promise<Place> {
  const pinPlaced = given.pinPlaced ?? (await isOffCentre(services, { lat, lng }));
  return { label, line, city, lat, lng, pinPlaced, directions: given.directions ?? null };
}

/** Adds a place to her addresses unless she has it, and gives its id. Null where her list is full. */
export async function keepAddress(tx: Tx, userId: string, place: Place): Promise<string | null> {
  const hers = await tx.db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const same = hers.find(
    ({ line, city }) =>
      foldText(line) === foldText(place.line) && cityKey(city) === cityKey(place.city),
  );
  if (same || hers.length >= maxAddresses) return same?.id ?? null;

  const id = randomUUID();
  await tx.db
    .insertInto('addresses')
    .values({ ...place, id, userId, createdAt: tx.now })
    .execute();
  tx.emit({ userIds: [userId] }, 'addresses:changed', {});
  return id;
}

function findOwn({ db }: Tx, user: Caller, id: string): Promise<Row<'addresses'> | undefined> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .executeTakeFirst();
}

async function update(
  tx: Tx,
  before: Row<'addresses'>,
  changes: CheckedOf<'updateAddress', 'body'>,
): Promise<Address> {
  const pinPlaced =
    changes.pinPlaced ?? (await isStillPlaced(tx, before, { ...before, ...changes }));
  return tx.db
    .updateTable('addresses')
    .set({ ...changes, pinPlaced })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(present);
}

/** A pin that stays put while the city changes is left over from the old city. */
async function isStillPlaced(tx: Tx, before: Row<'addresses'>, after: Place): Promise<boolean> {
  if (!isSamePoint(before, after)) return isOffCentre(tx, after);
  return before.pinPlaced && cityKey(before.city) === cityKey(after.city);
}

/** A client that does not say whether the pin was placed sends a city's centre for one that was not. */
async function isOffCentre({ db }: Pick<Services, 'db'>, pin: Point): Promise<boolean> {
  const centres = await db.selectFrom('cities').select(['lat', 'lng']).execute();
  return ![...centres, defaultCentre].some((centre) => isSamePoint(centre, pin));
}

function isSamePoint(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

export async function countAddresses({ db }: Services, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('addresses')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

function present(row: Row<'addresses'>): Address {
  const { id, userId, label, line, city, lat, lng, pinPlaced, directions } = row;
  return { id, userId, label, line, city, lat, lng, pinPlaced, directions };
}
