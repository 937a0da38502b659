import { endpoints, limits, type ResponseOf } from '#contract';

import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import type { Authenticate } from '../accounts';

type Parts = Handlers<'verifyCode' | 'listTrades' | 'listCommonJobs' | 'listBookings'>;

/** Lets a customer's sign-in bring her Home with it, which saves her phone a round trip. */
export function signInWithHome(
  { log }: Services,
  handlers: Parts,
  authenticate: Authenticate,
): Handlers<'verifyCode'> {
  /** Through the lists' own handlers, so that it has no access rules of its own. */
  async function readHome(user: Caller, ip: string): Promise<ResponseOf<'verifyCode'>['home']> {
    const call = { user, ip, params: {}, body: undefined, file: undefined };
    const { listTrades, listCommonJobs, listBookings } = endpoints;
    const whole = { limit: limits.pageSize };
    const hers = (view?: 'active'): Promise<ResponseOf<'listBookings'>> =>
      handlers.listBookings({
        ...call,
        query: listBookings.query.parse({ view, withoutCrews: true }),
      });
    const [trades, commonJobs, activeOrders, orders] = await Promise.all([
      handlers.listTrades({ ...call, query: listTrades.query.parse(whole) }),
      handlers.listCommonJobs({ ...call, query: listCommonJobs.query.parse(whole) }),
      hers('active'),
      hers(),
    ]);
    return { trades, commonJobs, activeOrders, orders };
  }

  return {
    async verifyCode(call) {
      const accepted = await handlers.verifyCode(call);
      if (!call.body.withHome || accepted.user.role !== 'customer') return accepted;
      try {
        return { ...accepted, home: await readHome(await authenticate(accepted.token), call.ip) };
      } catch (err) {
        // The code is spent, so she must get her session. The app then reads the lists itself.
        log.warn({ err }, 'Home could not be read at sign-in');
        return accepted;
      }
    },
  };
}
