/** What an operator does for a customer who is on the phone, on the order that is on screen. */
import type { Page } from '@playwright/test';

import type { BookingDetail } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import { daysFromNow } from '../../support/orders';
import { act } from './bookings';
import { fillDialog, openAction, submitDialog } from './operator';

/** Through the API: two masons for three days, with ten sacks of cement. */
export async function phonedOrder(
  operator: ApiUser,
  customer: { phone: string; name: string },
): Promise<BookingDetail> {
  const idOf = async (list: 'listTrades' | 'listMaterials', q: string): Promise<string> =>
    (await operator.call(list, { query: { q } })).items[0]!.id;
  const draft = await operator.call('createBooking', {
    body: {
      customer,
      address: {
        label: 'Rumah',
        line: 'Jl. Kenanga 7',
        city: 'Jakarta Selatan',
        lat: -6.3,
        lng: 106.9,
      },
      jobs: [{ tradeId: await idOf('listTrades', 'Tukang Bangunan'), workerCount: 2, days: 3 }],
      materials: [{ materialId: await idOf('listMaterials', 'Cement, 40 kg'), quantity: 10 }],
      startDate: daysFromNow(40),
      description: 'Dinding dapur retak',
    },
  });
  return act(operator, draft, { action: 'submit', expectedTotalIdr: draft.totalIdr });
}

export function proposeCement(
  operator: ApiUser,
  order: BookingDetail,
  quantity: number,
  reason = 'Semennya kurang',
): Promise<BookingDetail> {
  const materials = [{ materialId: order.materials[0]!.materialId, quantity }];
  return act(operator, order, {
    action: 'proposeChange',
    id: crypto.randomUUID(),
    reason,
    materials,
  });
}

export async function recordAnswer(page: Page, answer: 'Agreed' | 'Declined'): Promise<void> {
  await openAction(page, `${answer} by phone`);
  await submitDialog(page, 'Record');
}

export async function recordProblem(page: Page, text: string): Promise<void> {
  await openAction(page, 'Record a problem reported by phone');
  await fillDialog(page, { 'What went wrong?': text });
  await submitDialog(page, 'Send');
}

/** The link that a button opens. It is caught in the page, so nothing is asked of WhatsApp. */
export async function linkOpenedBy(page: Page, button: string): Promise<URL> {
  await page.evaluate(
    'window.opened = undefined; window.open = (url) => void (window.opened = url); 0',
  );
  await openAction(page, button);
  return new URL(String(await (await page.waitForFunction('window.opened')).jsonValue()));
}
