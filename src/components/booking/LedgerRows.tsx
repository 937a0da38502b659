import type { ReactElement, ReactNode } from 'react';

import type { LedgerEntry } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { ReceiptLine, Stack } from '../ui';

interface Props {
  /** Oldest first. */
  entries: LedgerEntry[];
  /** Buttons under an entry. */
  renderActions?: (entry: LedgerEntry) => ReactNode;
}

/** Each movement of money by itself: what, why, when and by whom. For the inside of a card. */
export function LedgerRows({ entries, renderActions }: Props): ReactElement {
  const t = useT();
  const format = useFormat();

  function labelOf({ kind, method, action, amountIdr }: LedgerEntry): string {
    const name = method === 'cash' ? 'cash' : action === 'cancel' ? 'cancellation' : kind;
    const label = t(`booking.ledger.${name}`);
    return amountIdr < 0 ? t('booking.ledger.reversal', { label }) : label;
  }

  function detailOf({ reference, reason, at, staffName }: LedgerEntry): string {
    return [
      reference && t('booking.reference', { reference }),
      reason && `“${reason}”`,
      [format.dateTime(at), staffName].filter(Boolean).join(' · '),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Stack role="list" testID="ledger">
      {entries.map((entry) => (
        <Stack key={entry.id} gap="xs" role="listitem" testID="ledger-entry">
          <ReceiptLine
            label={labelOf(entry)}
            detail={detailOf(entry)}
            value={`${entry.amountIdr < 0 ? '−' : ''}${format.rupiah(Math.abs(entry.amountIdr))}`}
          />
          {renderActions?.(entry)}
        </Stack>
      ))}
    </Stack>
  );
}
