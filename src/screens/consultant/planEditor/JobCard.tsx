import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measurementsInWords } from '#contract';

import { linkInWords } from '../../../components/booking/JobList';
import { tradeTone } from '../../../components/booking/tradeTone';
import { spacing, useHasLargeText } from '../../../components/theme';
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  IconTile,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { hasWork, orBlank, withJobMoved } from '../../../store/plans/draftJobs';
import { withChanged, without, type DraftJob } from '../../../store/plans/planDraft';
import { readWorkItem } from '../../../store/plans/readWork';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { JobCrew } from './JobCrew';
import type { JobProps } from './sectionProps';
import { OwnFigureFields, WorkItemFields } from './workFields';

interface Props extends Omit<JobProps, 'edit'> {
  /** How many jobs the plan has. */
  count: number;
  /** Gives the keyboard to the first work item that has no size, as it appears. */
  autoFocus: boolean;
  editJobs: (change: (jobs: DraftJob[]) => DraftJob[]) => void;
  onAddWork: (job: Pick<DraftJob, 'key'>) => void;
}

function JobCardView(props: Props): ReactElement {
  const { figures, index, count, autoFocus, editJobs } = props;
  const { job, trade, lacksSize, tooLong } = figures;
  const t = useT();
  const format = useFormat();
  const isAlone = count === 1;
  const mustBeOpen = isAlone || !trade || lacksSize || tooLong !== undefined;
  const [isOpen, setIsOpen] = useState(mustBeOpen);
  if (mustBeOpen && !isOpen) setIsOpen(true);
  const name = t('plan.jobs.numbered', {
    number: index + 1,
    trade: trade ? format.name(trade) : t('plan.jobs.noTrade'),
  });
  const firstToMeasure = autoFocus && job.workItems.find((item) => !readWorkItem(item).measured);
  const edit: JobProps['edit'] = (change) => editJobs((jobs) => withChanged(jobs, job.key, change));

  return (
    <View role="group" aria-label={name} testID="plan-job">
      <Card list>
        {!isAlone && (
          <Heading {...props} name={name} isOpen={isOpen}>
            <IconButton
              icon={isOpen ? 'chevron-up' : 'pencil-outline'}
              tone="trust"
              label={t(isOpen ? 'plan.jobs.fold' : 'plan.jobs.edit', { name })}
              disabled={mustBeOpen}
              onPress={() => setIsOpen(!isOpen)}
            />
          </Heading>
        )}
        {job.ownFigures.map((figure) => (
          <OwnFigureFields
            key={figure.key}
            figure={figure}
            onChange={(typed) =>
              edit(({ ownFigures: all }) => ({
                ownFigures: withChanged(all, figure.key, () => typed),
              }))
            }
            onRemove={() =>
              edit(({ ownFigures: all }) => ({ ownFigures: without(all, figure.key) }))
            }
          />
        ))}
        {isOpen &&
          job.workItems.map((item) => (
            <WorkItemFields
              key={item.key}
              item={item}
              autoFocus={item === firstToMeasure}
              onChange={(typed) =>
                edit(({ workItems: all }) => ({
                  workItems: withChanged(all, item.key, () => typed),
                }))
              }
              onRemove={() => edit(({ workItems: all }) => ({ workItems: without(all, item.key) }))}
            />
          ))}
        {isOpen && <JobCrew {...props} edit={edit} />}
        {isOpen && !isAlone && <JobButtons {...props} name={name} />}
      </Card>
    </View>
  );
}

/** Among several, a job stays folded until it needs something. Her own figures always show. */
export const JobCard = memo(JobCardView);

interface HeadingProps extends Pick<JobProps, 'figures' | 'index'> {
  name: string;
  isOpen: boolean;
  children: ReactElement;
}

function Heading({ figures, index, name, isOpen, children }: HeadingProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { job, trade, measured } = figures;
  const jobs = [{ tradeId: '', items: measured.items, ownFigures: [] }];
  const work = measurementsInWords({ room: null, jobs }, language).jobs[0]?.lines.join('\n');
  const link = index > 0 && linkInWords(job, t);
  return (
    <Row gap="md" align="flex-start" style={styles.heading}>
      {trade && !hasLargeText && (
        <IconTile icon={trade.icon} tone={tradeTone[trade.icon]} size={40} />
      )}
      <Stack gap="none" grow>
        <Text variant="subtitle">{name}</Text>
        <Text variant="small" tabular>
          {format.crew(figures)}
        </Text>
        {link && (
          <Text variant="small" tone="trust">
            {link}
          </Text>
        )}
        {!isOpen && work ? (
          <Text variant="small" quiet tabular>
            {work}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

function JobButtons(props: Props & { name: string }): ReactElement {
  const { figures, index, count, name, editJobs, onAddWork } = props;
  const { job } = figures;
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  const move = (by: -1 | 1): void => editJobs((jobs) => withJobMoved(jobs, job.key, by));
  const remove = (): void => editJobs((jobs) => orBlank(without(jobs, job.key)));
  return (
    <Row wrap gap="none" justify="space-between" padding="xs">
      <Button
        compact
        variant="text"
        tone="trust"
        icon="plus"
        label={t('plan.jobs.addWork')}
        onPress={() => onAddWork(job)}
      />
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          label={t('plan.jobs.up', { name })}
          disabled={index === 0}
          onPress={() => move(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('plan.jobs.down', { name })}
          disabled={index === count - 1}
          onPress={() => move(1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('plan.jobs.remove', { name })}
          onPress={() => (hasWork(job) ? setIsAsking(true) : remove())}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('plan.jobs.removeTitle')}
        message={t('plan.jobs.removeMessage', { name })}
        confirmLabel={t('common.remove')}
        onConfirm={remove}
        onDismiss={() => setIsAsking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
