import type { ComponentProps, ReactElement } from 'react';

import { ActionBar } from '../../../components/ui';
import { subtotalOf } from '../../../store/draft/draft';
import { useDraft } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** The main action beside the running subtotal. It follows the draft itself, so its screen need not. */
export function SubtotalBar(action: Omit<ComponentProps<typeof ActionBar>, 'total'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const subtotalIdr = useDraft(subtotalOf);
  return (
    <ActionBar
      {...action}
      total={{ label: t('draft.subtotal'), value: format.rupiah(subtotalIdr) }}
    />
  );
}
