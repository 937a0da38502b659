import type { ComponentProps, ReactElement } from 'react';

import { ActionBar } from '../../../components/ui';
import { priceOf, subtotalOf } from '../../../store/draft/draft';
import { useDraft } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props extends Omit<ComponentProps<typeof ActionBar>, 'total'> {
  /** For when she has already seen the whole total, which would otherwise seem to drop. */
  withFee?: boolean;
}

/** The main action beside the running subtotal. It follows the draft itself, so its screen need not. */
export function SubtotalBar({ withFee, ...action }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const amountIdr = useDraft((draft) => (withFee ? priceOf(draft).totalIdr : subtotalOf(draft)));
  const label = t(withFee ? 'booking.price.total' : 'draft.subtotal');
  return <ActionBar {...action} total={{ label, value: format.rupiah(amountIdr) }} />;
}
