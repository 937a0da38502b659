import { useState } from 'react';

import type { BookingDetail } from '#contract';

import { useToast } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { taskActionOf, type OperatorAction } from './offers';

type OpenDialog = (action: OperatorAction, paymentId?: string) => void;

export interface BookingPartProps {
  booking: BookingDetail;
  open: OpenDialog;
}

interface Opened {
  action: OperatorAction;
  /** As it was when the dialog opened. Its version goes with the action. */
  booking: BookingDetail;
  paymentId?: string;
}

export interface ActionContext extends Opened {
  /** As it is now, which is different once someone else has acted. */
  latest: BookingDetail;
  open: OpenDialog;
  close: () => void;
  onSuccess: () => void;
}

export interface ActionProps {
  context: ActionContext;
}

export function useBookingDialogs(
  latest: BookingDetail,
  onTaskDone?: () => void,
): { open: OpenDialog; context: ActionContext | null } {
  const t = useT();
  const toast = useToast();
  const [opened, setOpened] = useState<Opened | null>(null);
  const open: OpenDialog = (action, paymentId) => setOpened({ action, paymentId, booking: latest });
  if (!opened) return { open, context: null };

  const { action, booking } = opened;
  function onSuccess(): void {
    setOpened(null);
    toast(t(`board.done.${action}`, { code: booking.code }));
    if (action === 'rejectPayment' || action === taskActionOf(booking)) onTaskDone?.();
  }
  return { open, context: { ...opened, latest, open, close: () => setOpened(null), onSuccess } };
}
