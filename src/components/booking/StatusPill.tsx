import type { ReactElement } from 'react';

import { type Booking, type BookingStatus } from '#contract';

import { useT } from '../../utils/i18n';
import type { Tone } from '../theme';
import { Pill, type IconName } from '../ui';

const looks: Record<BookingStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  submitted: { icon: 'clock-outline', tone: 'info' },
  confirmed: { icon: 'clipboard-check-outline', tone: 'warning' },
  paid: { icon: 'shield-check-outline', tone: 'trust' },
  in_progress: { icon: 'hammer', tone: 'primary' },
  completed: { icon: 'check-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
};

interface Props {
  order: Pick<Booking, 'status'> & Partial<Pick<Booking, 'balanceIdr' | 'totalIdr'>>;
}

export function StatusPill({ order: { status, balanceIdr = 0, totalIdr } }: Props): ReactElement {
  const t = useT();
  const paid = balanceIdr > 0 ? 'depositPaid' : 'paid';
  // A free order is cleared to start once confirmed, with nothing paid.
  const cleared = totalIdr === 0 ? 'confirmed' : paid;
  const name = status === 'paid' ? cleared : status;
  return <Pill label={t(`booking.status.${name}`)} {...looks[status]} />;
}
