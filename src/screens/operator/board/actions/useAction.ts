import { useState } from 'react';

import type { BookingDetail } from '#contract';

import { useBookingCommand, type BookingCommandInput } from '../../../../store/queries/bookings';
import type { Command } from '../../../../store/queries/useApi';
import { newId } from '../../../../utils/device/ids';
import type { ActionProps } from './actionContext';

interface Action {
  command: Command<BookingCommandInput, BookingDetail>;
  /** Acts only on the booking as the operator saw it. */
  send: (input: BookingCommandInput) => void;
  /** Names the money that this dialog moves, so that a second try does not move it again. */
  id: string;
}

export function useAction({ seen, onSuccess }: ActionProps['context']): Action {
  const command = useBookingCommand(seen.id);
  const [id] = useState(newId);
  return {
    command,
    send: (input) => command.mutate({ ...input, version: seen.version }, { onSuccess }),
    id,
  };
}
