import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BookingDetail, Payment } from '#contract';

import { spacing, useHasLargeText, useIsWide } from '../../../../components/theme';
import { PhotoThumb, Row, Stack, Text } from '../../../../components/ui';
import { photoLink } from '../../../../utils/device/photoLink';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { customerOf } from '../../customerOf';

interface Props {
  booking: BookingDetail;
  payment: Payment;
  /** The form: under both on a phone, and beside the receipt at a desk. */
  children: ReactNode;
}

/** The receipt, large enough to read, beside what it has to show. */
export function ProofBesideAmount({ booking, payment, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const isStacked = useHasLargeText();
  const sentAt = format.dateTime(payment.createdAt);
  const earlierIdr = booking.money.receivedIdr;
  const facts = [
    earlierIdr > 0 && { label: t('board.proof.earlier'), value: format.rupiah(earlierIdr) },
    { label: t('board.proof.from'), value: customerOf(booking, t) },
    { label: t('board.proof.sent'), value: sentAt },
  ].filter((fact) => fact !== false);

  return (
    <>
      <Row gap="lg" align="flex-start" wrap>
        {payment.proofUrl !== null && (
          <PhotoThumb
            uri={photoLink(payment.proofUrl).uri}
            fit="contain"
            label={t('booking.proof.photo', { sentAt })}
            style={isWide ? styles.deskPhoto : styles.photo}
          />
        )}
        <Stack style={isStacked ? styles.factsBelow : styles.facts}>
          <Stack style={isWide && styles.factsInLine}>
            <Stack gap="none">
              <Text variant="caption" quiet>
                {t('board.proof.expected')}
              </Text>
              <Text variant="title" tabular>
                {format.rupiah(payment.amountIdr)}
              </Text>
            </Stack>
            {facts.map(({ label, value }) => (
              <Stack key={label} gap="none">
                <Text variant="caption" quiet>
                  {label}
                </Text>
                <Text variant="small">{value}</Text>
              </Stack>
            ))}
          </Stack>
          {isWide && children}
        </Stack>
      </Row>
      {!isWide && children}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 136, height: 200 },
  deskPhoto: { width: 300, height: 420 },
  factsInLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  facts: { flexGrow: 1, flexBasis: 130 },
  factsBelow: { width: '100%' },
});
