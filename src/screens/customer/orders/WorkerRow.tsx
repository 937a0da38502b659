import type { ReactElement } from 'react';

import type { AssignedWorker, JobDetail } from '#contract';

import { CoverLine } from '../../../components/booking/CoverLine';
import { Avatar } from '../../../components/chat/Avatar';
import { useHasLargeText } from '../../../components/theme';
import { IconButton, Row, Stack, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useOtherApps } from '../../shared/useOtherApps';

interface Props {
  worker: AssignedWorker;
  job: JobDetail;
}

export function WorkerRow({ worker: { id, name, phone }, job }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <Avatar name={name} size={36} />}
      <Stack gap="none" grow>
        <Text>{name}</Text>
        <CoverLine jobs={[job]} workerId={id} />
        <Text variant="small" quiet selectable>
          {phone === null ? t('orders.workers.phoneHidden') : format.phone(phone)}
        </Text>
      </Stack>
      {phone !== null && (
        <IconButton
          icon="phone-outline"
          tone="trust"
          label={t('orders.workers.call', { name })}
          onPress={() => apps.call(phone)}
        />
      )}
    </Row>
  );
}
