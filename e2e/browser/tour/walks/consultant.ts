import { workNorms, type WorkNormId } from '#contract';

import { signInToDemo } from '../../../support/apiUser';
import { claimedChat, sendAs } from '../../steps/consult';
import type { Visit, Walk } from '../walk';

const longTopic =
  'Renovasi total kamar mandi utama dan dapur belakang, sekalian memindahkan tangki air ke lantai dua';

const workItem = (id: WorkNormId): RegExp =>
  new RegExp([workNorms[id].name, workNorms[id].nameEn].join('|').replace(/[().+]/g, '\\$&'));

async function measure({ control }: Visit, id: WorkNormId, size: string): Promise<void> {
  await control(workItem(id), 'group').getByRole('textbox').first().fill(size);
}

export const consultantWalks: Walk[] = [
  {
    name: 'queue',
    hasDeskLayout: true,
    async run({ open, apiUser, server }) {
      const [him, her] = [await apiUser('consultant'), await apiUser('newCustomer')];
      const name = 'Raden Ayu Kusumawardhani Suryaningrat Hadiwijaya Puspitasari';
      await her.call('updateMe', { body: { name } });
      const body = { phone: '+628110000077', name: 'Bayu Pratama', role: 'consultant' } as const;
      await (await apiUser('operator')).call('addStaff', { body });
      const colleague = await signInToDemo(server.url, body.phone);
      const id = await claimedChat(her, colleague, longTopic);
      await sendAs(server.url, colleague, id, ['Rekan saya lebih paham soal tangki air.']);
      await colleague.call('actOnConsultation', { params: { id }, body: { action: 'release' } });
      await him.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
      await sendAs(server.url, her, id, ['Selamat pagi', 'Kamar mandinya 2 × 1,5 meter.']);
      await her.call('createConsultation', { body: { topic: longTopic } });

      const { page, tap, see, go, stall, stop, loseServer } = await open(him, 'profile');
      const answer = await stall(/^\/consultations/);
      await go('');
      await stop('loading', { isLoading: true });
      await answer();
      await stop('queue');
      await tap('chat.queue.claim');
      await see(/Nodanya/);
      await stop('claimed');
      await tap('chat.options');
      await stop('options');
      await tap('chat.release.action');
      await stop('release');
      await go('mine');
      await see(/Kusumawardhani/);
      await stop('mine');
      await tap(/Kusumawardhani/);
      await see(/Selamat pagi/);
      await stop('long names and a hand-over');
      await her.call('actOnConsultation', { params: { id }, body: { action: 'close' } });
      await see('chat.closed');
      await stop('closed');
      await go('');
      await see(/Cat ulang ruko/);
      await loseServer();
      await page.context().setOffline(true);
      await see('common.offline');
      await stop('offline');
    },
  },
  {
    name: 'no-chats',
    async run({ open, apiUser }) {
      const him = await apiUser('consultant');
      const act = (id: string, action: 'claim' | 'release') =>
        him.call('actOnConsultation', { params: { id }, body: { action } });
      const list = async (scope: 'mine' | 'queue') =>
        (await him.call('listConsultations', { query: { scope } })).items;
      for (const { id } of await list('mine')) await act(id, 'release');
      const { tap, see, stop } = await open(him, 'mine');
      await see('chat.mine.emptyTitle');
      await stop('none claimed');
      await tap('chat.mine.toQueue');
      for (const { id } of await list('queue')) await act(id, 'claim');
      await see('chat.queue.emptyTitle');
      await stop('nobody waiting');
    },
  },
  {
    name: 'planning',
    hasDeskLayout: true,
    async run({ open, isDesk }) {
      const visit = await open('consultant', 'mine');
      const { tap, fill, see, stop } = visit;
      await tap(/Tembok baru/);
      await see('plan.revise');
      await stop('sent plan');
      if (!isDesk) await tap('plan.write');
      await tap('plan.workItems.add');
      for (const id of ['brickWallHalf', 'plaster'] as const) await tap(workItem(id), 'checkbox');
      await stop('pick work items');
      await tap('plan.workItems.addPicked_other');
      await measure(visit, 'brickWallHalf', '1000');
      await see('plan.excess.days');
      await stop('past the limits');
      await measure(visit, 'brickWallHalf', '20');
      await measure(visit, 'plaster', '40');
      await stop('measured');
      await tap('plan.workItems.bySides');
      await measure(visit, 'brickWallHalf', '8');
      await fill('plan.workItems.height', '2,5');
      await fill('plan.crew.days', '12');
      await see('plan.estimated');
      await stop('changed by hand');
      await tap('plan.materials.add');
      await stop('add materials');
      await tap('common.done');
      await tap('plan.customLine.add');
      await stop('a line of her own');
      await tap('common.cancel');
      await tap('plan.discard.action');
      await stop('discard');
      await tap('common.discard');
      if (!isDesk) await tap('common.back');
      await tap('plan.revise');
      await see('plan.revising');
      await stop('revising');
    },
  },
  {
    name: 'planning-a-room',
    hasDeskLayout: true,
    async run({ open, isDesk }) {
      const { tap, fill, see, stop } = await open('consultant', 'mine');
      await tap(/kamar mandi utama/);
      await tap('plan.revise');
      await see('plan.ownFigure.mark');
      await stop('a room');
      await tap(/Kitchen|Dapur/, 'radio');
      await stop('another room');
      await tap('common.keepEditing');
      await tap(/(Edit|Ubah) 4\./);
      await stop('a job opened');
      await tap('plan.jobs.remove');
      await stop('remove a job');
      await tap('common.cancel');
      await fill('plan.ownFigure.personDays', '5');
      await tap('plan.sendRevision');
      await see('plan.card.revised');
      if (isDesk) await see('plan.needs.start');
      await tap('plan.withdraw.action');
      await stop('withdraw');
      await tap('plan.withdraw.confirm');
      await see('plan.card.withdrawn');
      await stop('replaced and withdrawn');
    },
  },
];
