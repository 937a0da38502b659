import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { bookingInput, limits } from '#contract';

import { JobFields } from '../../../components/booking/JobFields';
import { spacing } from '../../../components/theme';
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  ReceiptLine,
  Row,
  ScrollHere,
  Stack,
  Text,
  TextField,
} from '../../../components/ui';
import { priceOf } from '../../../store/draft/draft';
import type { DraftJob } from '../../../store/draft/draftFormat';
import { canAddJob } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore, useOrderKind } from '../../../store/draft/useDraft';
import { useTrades } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface Props {
  /** Shown at each job that has no trade. */
  tradeError?: string;
  /** Rises with each press that was stopped by a missing trade, to scroll to the first such job. */
  tradeStop?: number;
  onValidChange: (valid: boolean, field: string) => void;
}

/** Which trades, how many workers and for how long. One trade is a plain form; several get a card each. */
export function JobsFields({ tradeError, tradeStop, onValidChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const isOwn = useOrderKind() === 'own';
  const trades = useTrades();
  const jobs = useDraft((current) => current.jobs);
  const hasRoom = useDraft(canAddJob);
  const laborIdr = useDraft((current) => priceOf(current).laborIdr);
  const unchosen = jobs.find(({ trade }) => !trade);

  const fieldsOf = (job: DraftJob, index: number): ReactElement => (
    <JobFields
      job={job}
      trades={trades.data ?? (job.trade ? [job.trade] : [])}
      tradeError={job.trade ? undefined : tradeError}
      isFirst={index === 0}
      onChange={(changes) => draft.changeJob(job.key, changes)}
      onValidChange={(valid, field) => onValidChange(valid, `${job.key} ${field}`)}
    />
  );

  const cardOf = (job: DraftJob, index: number): ReactElement => {
    const name = t('draft.jobNumber', { number: index + 1 });
    return (
      <Card testID="job-fields">
        <Stack role="group" aria-label={name} gap="xs">
          <Row justify="space-between" style={styles.heading}>
            <Text variant="subtitle">{name}</Text>
            <IconButton
              icon="trash-can-outline"
              label={t('draft.removeJob', { number: index + 1 })}
              onPress={() => draft.removeJob(job.key)}
            />
          </Row>
          {fieldsOf(job, index)}
        </Stack>
      </Card>
    );
  };

  // No wrapper, since `ScrollHere` must be a direct child of the screen.
  return (
    <>
      {!trades.data && <ErrorNotice error={trades.error} onRetry={() => void trades.refetch()} />}
      <TitleField />
      {jobs.map((job, index) => (
        <Fragment key={job.key}>
          {job === unchosen && tradeStop !== undefined && <ScrollHere key={tradeStop} />}
          {jobs.length === 1 ? fieldsOf(job, index) : cardOf(job, index)}
        </Fragment>
      ))}
      <Stack gap="sm">
        {laborIdr > 0 && (
          <ReceiptLine
            label={t('booking.price.labour')}
            value={format.rupiah(laborIdr)}
            testID="labour"
          />
        )}
        <Row wrap gap="none" style={styles.links}>
          {hasRoom && (
            <Button
              compact
              variant="text"
              icon="plus"
              label={t('draft.addJob')}
              onPress={() => draft.addJob()}
            />
          )}
          {isOwn && (
            <Button
              compact
              variant="text"
              tone="trust"
              icon="forum-outline"
              label={t('draft.notSure')}
              onPress={() => navigation.navigate('NewConsultation', { fromDraft: true })}
            />
          )}
        </Row>
        {!hasRoom && (
          <Text variant="small" quiet>
            {t('draft.jobsFull', { limit: limits.jobs })}
          </Text>
        )}
      </Stack>
    </>
  );
}

/** The schema's message for a title that cannot be sent. */
export function titleIssue({ title }: { title: string }): string | undefined {
  return bookingInput.shape.title.safeParse(title).error?.issues[0]?.message;
}

/** One trade names its own order, so only a larger one or a plan's is asked for a title. */
function TitleField(): ReactElement | null {
  const t = useT();
  const issueText = useIssueText();
  const draft = useDraftStore();
  const title = useDraft((current) => current.title);
  const hasSeveral = useDraft(({ jobs }) => jobs.length > 1);
  // It must not vanish under her fingers as she clears it.
  const [isEdited, setIsEdited] = useState(false);
  if (!hasSeveral && !isEdited && title === '') return null;
  return (
    <TextField
      optional
      label={t('draft.title')}
      placeholder={t('draft.titleExample')}
      error={issueText(titleIssue({ title }))}
      value={title}
      onChangeText={(typed) => {
        setIsEdited(true);
        draft.update({ title: typed });
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  links: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
