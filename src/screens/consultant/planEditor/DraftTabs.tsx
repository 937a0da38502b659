import type { ReactElement } from 'react';

import type { Trade } from '#contract';

import { useHasLargeText } from '../../../components/theme';
import { FilterChips, Stack, Text } from '../../../components/ui';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  drafts: readonly PlanDraft[];
  shown: PlanDraft;
  trades: readonly Trade[];
  onShow: (key: string) => void;
}

export function DraftTabs({ drafts, shown, trades, onShow }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const options = drafts.map(({ key, tradeId }) => {
    const trade = trades.find(({ id }) => id === tradeId);
    return { value: key, label: trade ? format.name(trade) : t('plan.noTrade'), icon: trade?.icon };
  });
  return (
    <Stack gap="sm">
      {!hasLargeText && (
        <Text variant="small" quiet>
          {t('plan.onePerTrade', { plans: drafts.length })}
        </Text>
      )}
      <FilterChips label={t('plan.unsent')} options={options} value={shown.key} onChange={onShow} />
    </Stack>
  );
}
