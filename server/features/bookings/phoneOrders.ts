/**
 * An order that an operator takes by phone. Its draft is the operator's own and touches no account,
 * so a mistyped number or an abandoned call leaves nothing behind. Submitting makes it the customer's.
 */
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { findHolder, lockPhone } from '../accounts';
import { bookingFor } from './conditions';
import type { Target } from './step';

/** Whom an operator's draft is for, at this moment. */
interface Addressee {
  phone: string | null;
  holderId?: string;
}

/** Where an operator submits, the customer's turn and her number's are taken too, as if she did it. */
export async function transactToSubmit<Result>(
  services: Services,
  target: Target,
  work: (tx: Tx, caller: Caller) => Promise<Result>,
): Promise<Result> {
  if (target.user.role !== 'operator') return transactAs(services, target.user, work);

  // People are locked first, so who she is has to be read before, and checked after.
  const expected = await addresseeOf(services, target);
  const done = await transactAs(
    services,
    target.user,
    async (tx, caller) => {
      if (expected.phone) await lockPhone(tx, expected.phone);
      const { phone, holderId } = await addresseeOf(tx, target);
      const isAsExpected = phone === expected.phone && holderId === expected.holderId;
      return isAsExpected && { result: await work(tx, caller) };
    },
    expected.holderId,
  );
  return done ? done.result : transactToSubmit(services, target, work);
}

async function addresseeOf({ db }: Services, target: Target): Promise<Addressee> {
  const draft = await bookingFor(db, target).where('status', '=', 'draft').executeTakeFirst();
  const phone = draft?.customerPhone ?? null;
  return { phone, holderId: phone ? (await findHolder(db, phone))?.id : undefined };
}
