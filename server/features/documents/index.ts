import { dateIn, defaultTimeZone, documentFileName, type Settings, type TimeZone } from '#contract';

import type { Services } from '../../services';
import type { Download, Handlers } from '../../services/handlers';
import { readSettings } from '../firm';
import { orderPaper } from './orderPaper';
import type { Paper } from './paper';
import { planPaper, readAddressee } from './planPaper';
import { render } from './render';

/** A paper is made from what the caller can read of its record, so it needs no rules of access. */
export function documentHandlers(
  { db, clock }: Services,
  records: Handlers<'getBooking' | 'getPlan'>,
): Handlers<'getBookingDocument' | 'getPlanDocument'> {
  async function print(paper: Paper, settings: Settings, zone: TimeZone): Promise<Download> {
    return {
      fileName: documentFileName(paper.kind, paper.number, paper.language),
      content: await render(paper, { ...settings, today: dateIn(zone, clock.now()) }),
    };
  }

  return {
    async getBookingDocument(call) {
      const { user } = call;
      const order = await records.getBooking(call);
      // A draft, which only she can read, has no copy of her name yet.
      const name = order.status === 'draft' ? user.name : order.customerName;
      const paper = orderPaper(order, name, order.customerLanguage ?? user.language);
      return print(paper, await readSettings(db, user), order.timeZone);
    },

    async getPlanDocument(call) {
      const plan = await records.getPlan(call);
      const settings = await readSettings(db, call.user);
      return print(
        planPaper(plan, await readAddressee(db, plan), settings),
        settings,
        defaultTimeZone,
      );
    },
  };
}
