import type { ReactElement } from 'react';

import type { BookingJob, Report } from '#contract';

import { useFormat } from '../../utils/format';
import { Card, Text } from '../ui';
import { NotePhotos } from './NotePhotos';

interface Props {
  report: Report;
  jobs: readonly BookingJob[];
  isLatest?: boolean;
}

export function ReportCard({ report, jobs, isLatest }: Props): ReactElement {
  const format = useFormat();
  const job = jobs.length > 1 && jobs.find(({ id }) => id === report.jobId);
  const byline = [
    format.dateTime(report.createdAt),
    job && format.name(job.trade),
    report.authorName,
  ];
  return (
    <Card gap="sm" testID="report">
      <NotePhotos photoUrls={report.photoUrls} sentAt={report.createdAt} leads={isLatest} />
      <Text selectable>{report.text}</Text>
      <Text variant="small" quiet>
        {byline.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
