import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '#contract';

import { Bubble } from '../../../components/chat/Bubble';
import { DayDivider } from '../../../components/chat/DayDivider';
import { PlanCard } from '../../../components/chat/PlanCard';
import { spacing } from '../../../components/theme';
import { Button, Row, Stack, Text } from '../../../components/ui';
import type { ChatRow } from '../../../store/chat/rows';
import { useChatActions } from '../../../store/chat/useChat';
import { useFormat } from '../../../utils/format';
import { useErrorText, useT } from '../../../utils/i18n';
import { useOtherApps } from '../useOtherApps';
import { planText } from './planText';

/** The button on a plan card, which differs by role. */
export type PlanAction = ComponentType<{ plan: Plan }>;

interface Props {
  consultationId: string;
  row: ChatRow;
  startsDay: boolean;
  startsRun: boolean;
  PlanAction: PlanAction;
}

function MessageRowView({
  consultationId,
  row,
  startsDay,
  startsRun,
  PlanAction,
}: Props): ReactElement {
  return (
    <Stack gap="xs" style={[styles.row, startsRun && styles.firstOfRun]}>
      {startsDay && <DayDivider instant={row.sentAt} />}
      {row.plan ? (
        <SharablePlan plan={row.plan} isMine={row.isMine} PlanAction={PlanAction} />
      ) : (
        <Bubble message={row} startsRun={startsRun} />
      )}
      {row.state === 'refused' && <Refusal consultationId={consultationId} row={row} />}
    </Stack>
  );
}

export const MessageRow = memo(MessageRowView);

interface PlanProps {
  plan: Plan;
  isMine: boolean;
  PlanAction: PlanAction;
}

function SharablePlan({ plan, isMine, PlanAction }: PlanProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  return (
    <PlanCard
      plan={plan}
      isMine={isMine}
      onShare={() => apps.share(planText(plan, t, format), t('plan.card.copied'))}
    >
      <PlanAction key={plan.id} plan={plan} />
    </PlanCard>
  );
}

function Refusal({
  consultationId,
  row: { clientId, refusal },
}: Pick<Props, 'consultationId' | 'row'>): ReactElement {
  const t = useT();
  const errorText = useErrorText();
  const { retry, discard } = useChatActions(consultationId);
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="small" tone="error" align="right" role="alert">
        {t('chat.refused', { reason: errorText({ code: refusal }) })}
      </Text>
      <Row gap="none" wrap justify="flex-end">
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t('common.delete')}
          onPress={() => discard(clientId)}
        />
        {refusal !== 'CONSULTATION_CLOSED' && (
          <Button
            compact
            variant="text"
            label={t('common.retry')}
            onPress={() => retry(clientId)}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  firstOfRun: { paddingTop: spacing.sm },
});
