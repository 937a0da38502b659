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

export function claimTexts({ name }: Caller, topic: string): NotificationTexts {
  return {
    id: { title: `${name ?? 'Konsultan'} siap membantu Anda`, body: topic },
    en: { title: `${name ?? 'A consultant'} is ready to help you`, body: topic },
  };
}
