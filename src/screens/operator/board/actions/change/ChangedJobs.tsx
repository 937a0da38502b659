import type { ReactElement } from 'react';

import { limits } from '#contract';

import { JobFields } from '../../../../../components/booking/JobFields';
import { Button, Card, IconButton, Row, Section, Text } from '../../../../../components/ui';
import { useTrades } from '../../../../../store/queries/catalogue';
import { useFormat } from '../../../../../utils/format';
import { useT } from '../../../../../utils/i18n';
import type { ChangeDraft, DraftJob } from './useChangeDraft';

export interface DraftPartProps {
  draft: ChangeDraft;
  onValidChange: (valid: boolean, field: string) => void;
}

function hasBegun({ state }: DraftJob): boolean {
  return state === 'started' || state === 'finished';
}

export function ChangedJobs({ draft, onValidChange }: DraftPartProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const trades = useTrades().data ?? [];
  const kept = draft.jobs.filter(({ isDropped }) => !isDropped);
  const hasRoom = kept.length < limits.jobs;

  return (
    <Section title={t('board.job.title')}>
      {draft.jobs.map((job, index) => {
        const { id, trade, state, isDropped } = job;
        const name = `${index + 1}. ${trade ? format.name(trade) : t('board.change.newJob')}`;
        const above = draft.jobs[index - 1];
        const isOpen = !isDropped && !hasBegun(job);
        return (
          <Card key={id} testID="changed-job">
            <Row gap="none" wrap>
              <Text variant="subtitle" grow quiet={isDropped}>
                {isDropped ? t('booking.change.dropped', { name }) : name}
              </Text>
              {(state === 'started' || state === 'finished') && (
                <Text variant="small" quiet>
                  {t(`jobs.state.${state}`)}
                </Text>
              )}
              {isOpen && above && !hasBegun(above) && (
                <IconButton
                  icon="arrow-up"
                  label={t('board.change.moveUp', { name })}
                  onPress={() => draft.moveUp(id)}
                />
              )}
              {isOpen && kept.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('board.change.drop', { name })}
                  onPress={() => draft.editJob(id, { isDropped: true })}
                />
              )}
              {isDropped && hasRoom && (
                <Button
                  compact
                  variant="text"
                  label={t('board.change.keep')}
                  onPress={() => draft.editJob(id, { isDropped: false })}
                />
              )}
            </Row>
            {!isDropped && state !== 'finished' && (
              <JobFields
                job={job}
                trades={state === 'new' ? trades : undefined}
                // What has begun keeps its place, so it is not asked how it follows.
                isFirst={job === kept[0] || hasBegun(job)}
                onChange={(edit) => draft.editJob(id, edit)}
                onValidChange={(valid, field) => onValidChange(valid, `${id} ${field}`)}
              />
            )}
          </Card>
        );
      })}
      {hasRoom && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('board.change.addJob')}
          onPress={draft.addJob}
        />
      )}
    </Section>
  );
}
