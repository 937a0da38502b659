import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangedPrice } from '#contract';

import { spacing } from '../../../components/theme';
import { ActionBar, Notice } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import type { useSendPlan } from '../../../store/plans/usePlans';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

const explained = ['PLAN_REPLACED', 'CHANGE_PENDING', 'DAYS_WORKED'] as const;

interface Props {
  label: string;
  totalIdr: number;
  obstacle: string | undefined;
  sending: ReturnType<typeof useSendPlan>;
  /** The draft's plan is in the chat, though the answer to sending it was lost. */
  hasArrived: boolean;
  onSend: () => void;
}

/** Send, beside the total. A refusal says what the consultant can do about it. */
export function SendBar({
  label,
  totalIdr,
  obstacle,
  sending,
  hasArrived,
  onSend,
}: Props): ReactElement {
  const t = useT();
  const { rupiah } = useFormat();
  const { error, variables } = sending;

  function explanation(): string | undefined {
    const code = explained.find((one) => hasCode(error, one));
    if (code) return t(`plan.refused.${code}`);
    if (!variables || error?.code !== 'PRICE_CHANGED') return undefined;
    return t('plan.refused.PRICE_CHANGED', {
      was: rupiah(variables.expectedTotalIdr),
      now: rupiah((error.details as ChangedPrice).totalIdr),
    });
  }

  const refusal = explanation();
  const notice = refusal ? (
    <Notice tone="warning" title={t('plan.refused.title')} message={refusal} />
  ) : (
    hasArrived &&
    (!error || error.isOutage) && <Notice tone="success" message={t('plan.arrived')} />
  );
  return (
    <>
      {notice && (
        <View role="alert" style={styles.notice}>
          {notice}
        </View>
      )}
      <ActionBar
        needsConnection
        label={label}
        total={{ label: t('plan.total'), value: rupiah(totalIdr) }}
        disabledReason={obstacle}
        loading={sending.isPending}
        error={notice ? null : error}
        onPress={onSend}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
