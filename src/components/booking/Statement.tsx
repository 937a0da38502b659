import type { ReactElement } from 'react';

import type { Money } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { ReceiptLine, Stack } from '../ui';

type Outcome = 'refundDue' | 'dueNow' | 'dueLater' | 'settled';
type Line = 'total' | 'credited' | 'paid' | 'refunded' | Outcome;

/** Where an order's money stands, the same for both sides. For the inside of a card. */
export function Statement({ money }: { money: Money }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { chargedIdr, creditedIdr, receivedIdr, refundedIdr, dueLaterIdr } = money;
  const [outcome, outcomeIdr] = outcomeOf(money);

  function line(name: Line, amountIdr: number): ReactElement {
    return (
      <ReceiptLine
        total={name === outcome}
        label={t(`booking.statement.${name}`)}
        value={`${name === 'credited' ? '−' : ''}${format.rupiah(amountIdr)}`}
        testID={`statement-${name}`}
      />
    );
  }

  return (
    <Stack testID="statement">
      {line('total', chargedIdr)}
      {creditedIdr > 0 && line('credited', creditedIdr)}
      {line('paid', receivedIdr)}
      {refundedIdr > 0 && line('refunded', refundedIdr)}
      {line(outcome, outcomeIdr)}
      {outcome === 'dueNow' && dueLaterIdr > 0 && line('dueLater', dueLaterIdr)}
    </Stack>
  );
}

/** The next money to move. */
function outcomeOf({ refundDueIdr, dueNowIdr, dueLaterIdr }: Money): [Outcome, number] {
  if (refundDueIdr > 0) return ['refundDue', refundDueIdr];
  if (dueNowIdr > 0) return ['dueNow', dueNowIdr];
  return dueLaterIdr > 0 ? ['dueLater', dueLaterIdr] : ['settled', 0];
}
