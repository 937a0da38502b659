import type { Milestone } from '#contract';

import { shorten } from '../../basics/shorten';
import type { Row } from '../../database';
import type { Caller } from '../../services/handlers';
import type { NotificationTexts } from '../notifications';
import { excerptLength } from './reading';

const unnamed = {
  customer: { id: 'Pelanggan', en: 'Customer' },
  staff: { id: 'Konsultan', en: 'Consultant' },
};

const withoutText = {
  photo: { id: 'Mengirim foto', en: 'Sent a photo' },
  plan: { id: 'Mengirim rencana renovasi', en: 'Sent a renovation plan' },
};

export function messageTexts(
  { name, role }: Caller,
  { text, planId }: Pick<Row<'messages'>, 'text' | 'planId'>,
): NotificationTexts {
  const sender = unnamed[role === 'customer' ? 'customer' : 'staff'];
  const content = withoutText[planId ? 'plan' : 'photo'];
  const excerpt = text && shorten(text, excerptLength);
  return {
    id: { title: name ?? sender.id, body: excerpt ?? content.id },
    en: { title: name ?? sender.en, body: excerpt ?? content.en },
  };
}

export function queuedTexts({
  topic,
  city,
}: Pick<Row<'consultations'>, 'topic' | 'city'>): NotificationTexts {
  const body = city ? `${city} · ${topic}` : topic;
  return {
    id: { title: 'Ada konsultasi di antrean', body },
    en: { title: 'A consultation is waiting in the queue', body },
  };
}

export function milestoneTexts(
  { kind, consultantName }: Milestone,
  topic: string,
): NotificationTexts {
  const [id, en] = [consultantName ?? 'Konsultan', consultantName ?? 'A consultant'];
  const titles = {
    claimed: { id: `${id} siap membantu Anda`, en: `${en} is ready to help you` },
    released: {
      id: 'Konsultasi Anda dialihkan ke konsultan lain',
      en: 'Your consultation is being passed to another consultant',
    },
    closedByConsultant: {
      id: `${id} menutup konsultasi Anda`,
      en: `${en} closed your consultation`,
    },
    closedByCustomer: {
      id: 'Pelanggan menutup konsultasi',
      en: 'The customer closed a consultation',
    },
  }[kind];
  return { id: { title: titles.id, body: topic }, en: { title: titles.en, body: topic } };
}
