import type { ReactElement } from 'react';

import type { Milestone } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Stack, Text } from '../ui';

interface Props {
  milestone: Milestone;
  /** Whether it is the customer who reads it. */
  isCustomer: boolean;
}

/** Marks where a chat changed hands or ended. */
export function MilestoneLine({ milestone, isCustomer }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = milestone.consultantName ?? t('chat.consultant');
  const kind = isCustomer && milestone.kind === 'closedByCustomer' ? 'closedByYou' : milestone.kind;
  return (
    <Stack padding="sm" testID="milestone">
      <Text variant="caption" quiet align="center">
        {`${t(`chat.milestone.${kind}`, { name })} · ${format.time(milestone.at)}`}
      </Text>
    </Stack>
  );
}
