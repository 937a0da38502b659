import { saveFile, shareFile } from '../../utils/device/files';
import { useCommand, type Command } from './useApi';

interface Wanted {
  call: 'getBookingDocument' | 'getPlanDocument';
  id: string;
  fileName: string;
}

const deliveries = { save: saveFile, share: shareFile };
export type Delivery = keyof typeof deliveries;

/** Fetched each time, since a paper says how things stand now. */
export function useDocument({
  call,
  id,
  fileName,
}: Wanted): Command<Delivery, 'saved' | 'shared' | 'cancelled'> {
  return useCommand(async ({ api }, delivery) =>
    deliveries[delivery](fileName, 'application/pdf', await api[call]({ params: { id } })),
  );
}
