import type { ReactElement, ReactNode } from 'react';

import type { Payment, PaymentStatus } from '#contract';

import { photoLink } from '../../utils/device/photoLink';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import type { Tone } from '../theme';
import { IconTile, PhotoThumb, Pill, Row, Stack, Text, type IconName } from '../ui';

type Outcome = PaymentStatus | 'arrived';

const looks: Record<Outcome, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock-outline', tone: 'info' },
  verified: { icon: 'check-circle-outline', tone: 'success' },
  arrived: { icon: 'check-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'error' },
};
const photoSize = 64;

interface Props {
  payment: Payment;
  /** Buttons under the proof's words. */
  children?: ReactNode;
}

/** "Rejected" is only for money that did not arrive. */
function outcomeOf({ status, amountIdr, receivedIdr, proofUrl }: Payment): Outcome {
  if (status === 'pending') return status;
  if (!receivedIdr) return 'rejected';
  return status === 'verified' && proofUrl && receivedIdr >= amountIdr ? status : 'arrived';
}

/** One proof of payment and what became of it, for a `<Card list>`. */
export function ProofRow({ payment, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { proofUrl, method, note, receivedIdr, bankAccount } = payment;
  const outcome = outcomeOf(payment);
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
        <IconTile
          icon={method === 'cash' ? 'cash' : 'bank-transfer'}
          tone="neutral"
          size={photoSize}
        />
      )}
      <Stack gap="xs" grow>
        <Pill label={t(`booking.proof.${outcome}`)} {...looks[outcome]} />
        <Text variant="small" quiet>
          {sentAt}
        </Text>
        {receivedIdr !== null && receivedIdr > 0 && (
          <Text variant="small" tabular>
            {t('booking.proof.received', { amount: format.rupiah(receivedIdr) })}
          </Text>
        )}
        {bankAccount && (
          <Text variant="small" quiet>
            {t('booking.proof.to', { account: `${bankAccount.bank} ${bankAccount.number}` })}
          </Text>
        )}
        {note !== null && <Text variant="small">{`“${note}”`}</Text>}
        {children}
      </Stack>
    </Row>
  );
}
