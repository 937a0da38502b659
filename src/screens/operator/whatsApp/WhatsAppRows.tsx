import type { ReactElement } from 'react';

import { isLandline, type BookingDetail } from '#contract';

import { Card, ListRow } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useOtherApps } from '../../shared/useOtherApps';
import { paymentText, quoteText } from './texts';

/** Opens her chat with a text ready to send. Null where WhatsApp cannot reach her. */
export function useWhatsAppTo({ customerPhone }: BookingDetail): ((text: string) => void) | null {
  const apps = useOtherApps();
  if (!customerPhone || isLandline(customerPhone)) return null;
  return (text) => apps.whatsApp(customerPhone, text);
}

export function WhatsAppRows({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const send = useWhatsAppTo(booking);
  const { status, paymentInstructions } = booking;
  const hasQuote = status !== 'completed' && status !== 'cancelled';
  if (!send || !(hasQuote || paymentInstructions)) return null;

  return (
    <Card list>
      {hasQuote && (
        <ListRow
          icon="whatsapp"
          tone="trust"
          title={t('phoneOrders.send.quote')}
          onPress={() => send(quoteText(booking))}
        />
      )}
      {paymentInstructions && (
        <ListRow
          icon="whatsapp"
          tone="trust"
          title={t('phoneOrders.send.payment')}
          onPress={() => send(paymentText(booking, paymentInstructions))}
        />
      )}
    </Card>
  );
}
