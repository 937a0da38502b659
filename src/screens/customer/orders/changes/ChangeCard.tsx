import type { ReactElement } from 'react';

import type { PendingChange } from '#contract';

import { ChangeSummary } from '../../../../components/booking/ChangeSummary';
import { Button, Card, Divider, Stack, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

interface Props {
  change: PendingChange;
  /** Given where the change is hers to withdraw. */
  onWithdraw?: () => void;
}

/** The change that waits for an answer: whose it is, why, and what it would do. */
export function ChangeCard({ change, onWithdraw }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { proposedBy, authorName, reason, createdAt } = change;
  const whose = proposedBy === 'customer' || proposedBy === 'consultant' ? proposedBy : 'firm';
  return (
    <Card testID="pending-change">
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t(`orders.change.by.${whose}`)}
        </Text>
        {reason !== null && <Text selectable>{`“${reason}”`}</Text>}
        <Text variant="caption" quiet>
          {[format.dateTime(createdAt), authorName].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Divider />
      <ChangeSummary effect={change} />
      {onWithdraw && (
        <Button
          needsConnection
          variant="outlined"
          label={t('orders.change.withdraw')}
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}
