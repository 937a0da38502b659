import type { ReactElement } from 'react';

import type { Milestone } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Stack, Text } from '../ui';

/** Marks where a chat changed hands or ended. */
export function MilestoneLine({ milestone }: { milestone: Milestone }): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = milestone.consultantName ?? t('chat.consultant');
  return (
    <Stack padding="sm" testID="milestone">
      <Text variant="caption" quiet align="center">
        {`${t(`chat.milestone.${milestone.kind}`, { name })} · ${format.time(milestone.at)}`}
      </Text>
    </Stack>
  );
}
