import type { ReactElement } from 'react';

import { lastWorkDay, type BookingDetail } from '#contract';

import { photoLink } from '../../utils/device/photoLink';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Icon, IconTile, PhotoThumb, Row, Stack, Text, type IconName } from '../ui';
import { tradeTone } from './tradeTone';

type Job = Pick<
  BookingDetail,
  'trade' | 'workerCount' | 'days' | 'startDate' | 'address' | 'description' | 'photoUrls'
>;

/** Who, when, where and what, for the inside of a card. */
export function JobSummary({ job }: { job: Job }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { trade, address } = job;
  return (
    <Stack testID="job-summary">
      <Row gap="md">
        <IconTile icon={trade.icon} tone={tradeTone[trade.icon]} />
        <Stack gap="none" grow>
          <Text variant="title">{format.name(trade)}</Text>
          <Text variant="small" quiet>
            {`${t('common.workers', { count: job.workerCount })} · ${t('common.days', { count: job.days })}`}
          </Text>
        </Stack>
      </Row>
      <Fact
        icon="calendar-blank-outline"
        text={format.dateRange(job.startDate, lastWorkDay(job))}
      />
      {address && (
        <Fact
          icon="map-marker-outline"
          text={`${address.line}, ${address.city}`}
          detail={[address.label, address.directions].filter(Boolean).join(' · ')}
        />
      )}
      {job.description !== '' && <Fact icon="text" text={job.description} />}
      {job.photoUrls.length > 0 && (
        <Row wrap>
          {job.photoUrls.map((url, index) => (
            <PhotoThumb
              key={index}
              {...photoLink(url)}
              size={64}
              label={t('common.photoNumber', { number: index + 1 })}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

function Fact({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={22} />
      <Stack gap="none" grow>
        <Text selectable>{text}</Text>
        {Boolean(detail) && (
          <Text variant="small" quiet>
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
