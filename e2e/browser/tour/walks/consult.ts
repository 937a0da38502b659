import type { Walk } from '../walk';

export const consultWalks: Walk[] = [
  {
    name: 'new-consultation',
    async run({ open }) {
      const { page, tap, fill, see, go, stop, loseServer, regainServer } = await open(
        'newCustomer',
        'consult/new',
      );
      await tap('chat.new.start');
      await see('issues.REQUIRED');
      await stop('topic missing');
      await page.getByRole('radio').first().click();
      await fill('room.sides.length', '200');
      await stop('room too long');
      await fill('room.sides.length', '2');
      await fill('room.sides.width', '2,5');
      await tap('chat.new.start');
      await see('chat.noMessages');
      await stop('waiting');
      await loseServer();
      await page.context().setOffline(true);
      await fill('chat.message', 'Kamar mandinya 2 × 1,5 meter. Keramiknya mau diganti semua.');
      await tap('chat.send');
      await see('common.offline');
      await stop('pending message');
      regainServer();
      await page.context().setOffline(false);
      await tap('chat.options');
      await stop('options');
      await tap('chat.close.action');
      await stop('close');
      await tap('chat.close.action');
      await see('chat.closed');
      await stop('closed');
      await go('chats/00000000-0000-4000-8000-000000000000');
      await see('chat.outOfReach.title');
      await stop('not available');
    },
  },
  {
    name: 'plan',
    async run({ open }) {
      const { tap, see, stop } = await open('customer', 'consult');
      await tap(/kamar mandi utama/);
      await see('plan.book.action');
      await stop('plan card');
      await tap('plan.card.open');
      await see('plan.card.costs');
      await stop('plan details');
      await tap('common.done');
      await tap('plan.book.action');
      await tap('draft.tomorrow', 'radio');
      await stop('book the plan');
      await tap('draft.toReview');
      await see('draft.premium.add');
      await stop('review');
    },
  },
];
