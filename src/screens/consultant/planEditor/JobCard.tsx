import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measurementsInWords } from '#contract';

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
import { hasWork } from '../../../store/plans/draftJobs';
import { withChanged, without } from '../../../store/plans/planDraft';
import { readWorkItem } from '../../../store/plans/readWork';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { JobCrew } from './JobCrew';
import type { JobProps } from './sectionProps';
import { OwnFigureFields, WorkItemFields } from './workFields';

interface Props extends JobProps {
  /** How many jobs the plan has. */
  count: number;
  /** Gives the keyboard to the first work item that has no size, as it appears. */
  autoFocus: boolean;
  onAddWork: () => void;
  onMove: (by: -1 | 1) => void;
  onRemove: () => void;
}

/** Among several, a job stays folded until it needs something. Her own figures always show. */
export function JobCard(props: Props): ReactElement {
  const { figures, index, count, autoFocus, edit } = props;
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
        {isOpen && <JobCrew {...props} />}
        {isOpen && !isAlone && <JobButtons {...props} name={name} />}
      </Card>
    </View>
  );
}

interface HeadingProps extends JobProps {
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
  const wait = job.waitDays > 0 && t('jobs.wait', { count: job.waitDays });
  const link = index > 0 && (job.alongside ? t('jobs.alongside') : wait);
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
  const { figures, index, count, name, onAddWork, onMove, onRemove } = props;
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Row wrap gap="none" justify="space-between" padding="xs">
      <Button
        compact
        variant="text"
        tone="trust"
        icon="plus"
        label={t('plan.jobs.addWork')}
        onPress={onAddWork}
      />
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          label={t('plan.jobs.up', { name })}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('plan.jobs.down', { name })}
          disabled={index === count - 1}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('plan.jobs.remove', { name })}
          onPress={() => (hasWork(figures.job) ? setIsAsking(true) : onRemove())}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('plan.jobs.removeTitle')}
        message={t('plan.jobs.removeMessage', { name })}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
        onDismiss={() => setIsAsking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
