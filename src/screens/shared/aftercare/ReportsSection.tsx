import { useState, type ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { ReportCard } from '../../../components/aftercare/ReportCard';
import { Button, QueryState, Section, Text } from '../../../components/ui';
import { usePostReport, useReports } from '../../../store/queries/aftercare';
import { useT } from '../../../utils/i18n';
import { begunJobs, JobField } from './JobField';
import { NoteDialog } from './NoteDialog';

interface Props {
  booking: BookingDetail;
}

/** Leads with the latest report, which the order carries, so that it also shows offline. */
export function ReportsSection({ booking }: Props): ReactElement | null {
  const t = useT();
  const [isPosting, setIsPosting] = useState(false);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { latestReport, reportCount, jobs } = booking;
  const mayPost = booking.allowedAftercare.includes('postReport');
  const isPromised = booking.dailyReports && booking.status === 'in_progress';
  const isDue = mayPost && booking.tasks.some(({ kind }) => kind === 'reportDue');
  if (!latestReport && !mayPost && !isPromised) return null;

  return (
    <Section
      title={t('aftercare.report.title')}
      description={isPromised ? t('aftercare.report.promised') : undefined}
    >
      {mayPost && (
        <Button
          needsConnection
          variant={isDue ? undefined : 'outlined'}
          icon="camera-plus-outline"
          label={t('aftercare.report.post')}
          onPress={() => setIsPosting(true)}
        />
      )}
      {latestReport && <ReportCard isLatest report={latestReport} jobs={jobs} />}
      {!latestReport && !mayPost && <Text quiet>{t('aftercare.report.none')}</Text>}
      {showsEarlier && <EarlierReports booking={booking} />}
      {reportCount > 1 && (
        <Button
          variant="text"
          label={
            showsEarlier
              ? t('aftercare.report.hideEarlier')
              : t('aftercare.report.showEarlier', { count: reportCount - 1 })
          }
          onPress={() => setShowsEarlier(!showsEarlier)}
        />
      )}
      {isPosting && <ReportDialog booking={booking} onClose={() => setIsPosting(false)} />}
    </Section>
  );
}

function EarlierReports({ booking: { id, jobs, latestReport } }: Props): ReactElement {
  const t = useT();
  const query = useReports(id);
  return (
    <>
      <QueryState query={query}>
        {(reports) =>
          reports
            .filter((report) => report.id !== latestReport?.id)
            .map((report) => <ReportCard key={report.id} report={report} jobs={jobs} />)
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          needsConnection
          variant="outlined"
          label={t('aftercare.report.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function ReportDialog({ booking, onClose }: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const command = usePostReport(booking.id);
  const begun = begunJobs(booking);
  const [jobId, setJobId] = useState(
    (begun.find(({ state }) => state === 'started') ?? begun[begun.length - 1])?.id,
  );
  return (
    <NoteDialog
      title={`${t('aftercare.report.post')} (${booking.code})`}
      message={t('aftercare.report.message')}
      label={t('aftercare.report.text')}
      sent={t('aftercare.report.sent')}
      command={command}
      onSend={(note, then) => command.mutate({ ...note, jobId }, then)}
      onClose={onClose}
    >
      <JobField booking={booking} value={jobId} onChange={setJobId} />
    </NoteDialog>
  );
}
