import type { ReactElement } from 'react';

import type { Trade } from '#contract';

import { FilterChips } from '../../../components/ui';
import { titleOf } from '../../../store/plans/planContent';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  drafts: readonly PlanDraft[];
  shown: PlanDraft;
  trades: readonly Trade[];
  onShow: (key: string) => void;
}

/** A revision can be begun while a new plan is still unsent. */
export function DraftTabs({ drafts, shown, trades, onShow }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const options = drafts.map((draft) => {
    const trade = trades.find(({ id }) => id === draft.jobs[0]?.tradeId);
    const label = titleOf(draft) || (trade ? format.name(trade) : t('plan.untitled'));
    return {
      value: draft.key,
      label,
      icon: draft.replacesId ? ('pencil-outline' as const) : trade?.icon,
    };
  });
  return (
    <FilterChips label={t('plan.unsent')} options={options} value={shown.key} onChange={onShow} />
  );
}
