import type { ReactElement } from 'react';

import type { Money } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { ReceiptLine, Stack } from '../ui';

/** Where an order's money stands, the same for both sides. For the inside of a card. */
export function Statement({ money }: { money: Money }): ReactElement {
  const t = useT();
  const format = useFormat();
  const {
    chargedIdr,
    creditedIdr,
    receivedIdr,
    refundedIdr,
    dueNowIdr,
    dueLaterIdr,
    refundDueIdr,
  } = money;

  function line(
    name: 'total' | 'credited' | 'paid' | 'refunded' | 'dueLater',
    amountIdr: number,
  ): ReactElement {
    return (
      <ReceiptLine
        label={t(`booking.statement.${name}`)}
        value={format.rupiah(amountIdr)}
        testID={`statement-${name}`}
      />
    );
  }

  const outcome = refundDueIdr > 0 ? 'refundDue' : money.balanceIdr > 0 ? 'dueNow' : 'settled';
  return (
    <Stack testID="statement">
      {line('total', chargedIdr)}
      {creditedIdr > 0 && line('credited', creditedIdr)}
      {line('paid', receivedIdr)}
      {refundedIdr > 0 && line('refunded', refundedIdr)}
      <ReceiptLine
        total
        label={t(`booking.statement.${outcome}`)}
        value={format.rupiah(refundDueIdr || dueNowIdr)}
        testID={`statement-${outcome}`}
      />
      {dueLaterIdr > 0 && line('dueLater', dueLaterIdr)}
    </Stack>
  );
}
