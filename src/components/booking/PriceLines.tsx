import type { ReactElement } from 'react';

import {
  laborOf,
  lineTotalIdr,
  serviceFeePercent,
  type BookingDetail,
  type PlannedJob,
} from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { makeStyles, spacing } from '../theme';
import { ReceiptLine, Stack, Text, Row } from '../ui';

type PricedJob = Pick<BookingDetail, 'materials' | 'materialsIdr' | 'serviceFeeIdr'> &
  Partial<Pick<BookingDetail, 'premiumPackage' | 'premiumIdr'>> & {
    jobs: readonly Pick<PlannedJob, 'trade' | 'workerCount' | 'days' | 'laborIdr'>[];
  };

interface Props {
  /** A booking or a plan. */
  job: PricedJob;
  totalIdr: number;
  totalLabel?: string;
}

/** The receipt of an order or a plan, for the inside of a card. */
export function PriceLines({ job, totalIdr, totalLabel }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();

  // Days that a change added took a later rate, and the sum would then not come out.
  const workingOf = (labour: PricedJob['jobs'][number]): string =>
    laborOf(labour) === labour.laborIdr
      ? `${format.labour(labour)} × ${format.rupiah(labour.trade.dayRateIdr)}`
      : format.labour(labour);

  return (
    <Stack>
      {job.jobs.map((labour, index) => (
        <ReceiptLine
          key={index}
          label={
            job.jobs.length === 1
              ? t('booking.price.labour')
              : t('jobs.labour', { trade: format.name(labour.trade) })
          }
          detail={workingOf(labour)}
          value={format.rupiah(labour.laborIdr)}
          testID="price-labour"
        />
      ))}
      {job.materials.length > 0 && (
        <Stack gap="sm">
          <ReceiptLine
            label={t('booking.price.materials')}
            value={format.rupiah(job.materialsIdr)}
            testID="price-materials"
          />
          <Stack gap="sm" style={styles.materials}>
            {job.materials.map((line, index) => (
              <Stack key={index} gap="none" testID="price-material">
                <Text variant="small">{format.name(line)}</Text>
                <Row wrap justify="flex-end" gap="none" style={styles.working}>
                  <Text variant="small" quiet tabular style={styles.sum}>
                    {`${format.amount(line.quantity, line.unit)} × ${format.rupiah(line.unitPriceIdr)}`}
                  </Text>
                  <Text variant="small" quiet tabular>
                    {format.rupiah(lineTotalIdr(line))}
                  </Text>
                </Row>
              </Stack>
            ))}
          </Stack>
        </Stack>
      )}
      {job.premiumPackage && (
        <ReceiptLine
          label={format.name(job.premiumPackage)}
          detail={t('booking.price.premium')}
          value={format.rupiah(job.premiumIdr ?? 0)}
          tone="premium"
          testID="price-premium"
        />
      )}
      <ReceiptLine
        label={t('booking.price.fee')}
        detail={t('booking.price.feeWorking', { percent: serviceFeePercent })}
        value={format.rupiah(job.serviceFeeIdr)}
        testID="price-fee"
      />
      <ReceiptLine
        total
        label={totalLabel ?? t('booking.price.total')}
        value={format.rupiah(totalIdr)}
        testID="price-total"
      />
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  materials: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: theme.hairline },
  sum: { flexGrow: 1 },
  working: { columnGap: spacing.md },
}));
