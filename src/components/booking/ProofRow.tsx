import type { ReactElement, ReactNode } from 'react';

import type { Payment, PaymentStatus } from '#contract';

import { photoLink } from '../../utils/device/photoLink';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import type { Tone } from '../theme';
import { IconTile, PhotoThumb, Pill, Row, Stack, Text, type IconName } from '../ui';

const looks: Record<PaymentStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock-outline', tone: 'info' },
  verified: { icon: 'check-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'error' },
};
const photoSize = 64;

interface Props {
  payment: Payment;
  /** Buttons under the proof's words. */
  children?: ReactNode;
}

/** One proof of payment and what became of it, for a `<Card list>`. */
export function ProofRow({ payment, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { proofUrl, status, note, receivedIdr } = payment;
  const sentAt = format.dateTime(payment.createdAt);
  return (
    <Row gap="md" padding="lg" align="flex-start" testID="proof">
      {proofUrl ? (
        <PhotoThumb
          {...photoLink(proofUrl)}
          size={photoSize}
          label={t('booking.proof.photo', { sentAt })}
        />
      ) : (
        <IconTile icon="image-off-outline" tone="neutral" size={photoSize} />
      )}
      <Stack gap="xs" grow>
        <Pill label={t(`booking.proof.${status}`)} {...looks[status]} />
        <Text variant="small" quiet>
          {sentAt}
        </Text>
        {receivedIdr !== null && (
          <Text variant="small" tabular>
            {t('booking.proof.received', { amount: format.rupiah(receivedIdr) })}
          </Text>
        )}
        {note !== null && <Text variant="small">{`“${note}”`}</Text>}
        {children}
      </Stack>
    </Row>
  );
}
