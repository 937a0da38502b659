import type { BookingDetail } from '#contract';

import { useBookingCommand, type BookingCommandInput } from '../../../store/queries/bookings';

export interface OrderDialogProps {
  order: BookingDetail;
  onClose: () => void;
}

interface CommandDialog {
  frame: {
    visible: true;
    needsConnection: true;
    loading: boolean;
    error: unknown;
    onDismiss: () => void;
  };
  run: (command: BookingCommandInput) => void;
}

/** A dialog that stays open, with the reason, until its step has been taken. */
export function useCommandDialog({ order, onClose }: OrderDialogProps): CommandDialog {
  const { mutate, isPending, error } = useBookingCommand(order.id);
  return {
    frame: { visible: true, needsConnection: true, loading: isPending, error, onDismiss: onClose },
    run: (command) => mutate(command, { onSuccess: onClose }),
  };
}
