import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { issueMessage, workNorms, type WorkNorm } from '#contract';

import { spacing, useHasLargeText } from '../../../components/theme';
import { Button, IconButton, Row, Stack, Text, TextField } from '../../../components/ui';
import type { TypedJob } from '../../../store/plans/planDraft';
import { readJob, type MeasureField } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { inUnits } from './words';

interface Props {
  job: TypedJob;
  autoFocus: boolean;
  onChange: (changes: Partial<TypedJob>) => void;
  onRemove: () => void;
}

export function JobMeasurements({ job, autoFocus, onChange, onRemove }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const hasLargeText = useHasLargeText();
  const norm = workNorms[job.normId];
  const name = format.name(norm);
  const { amount, issues } = readJob(job);

  function problemOf(field: MeasureField): string | undefined {
    const problem = issues[field];
    if (field === 'openings' && problem?.issue === 'NOT_POSITIVE') return t('plan.jobs.noAreaLeft');
    return problem && issueText(issueMessage(problem.issue, problem.limit));
  }

  function input(field: MeasureField, label: string, unit: WorkNorm['unit']): ReactElement {
    return (
      <View style={hasLargeText ? styles.wholeLine : styles.field}>
        <TextField
          label={label}
          suffix={t(`plan.units.${unit}`)}
          inputMode="decimal"
          autoFocus={autoFocus && (field === 'amount' || field === 'length')}
          maxLength={9}
          value={job[field]}
          error={problemOf(field)}
          onChangeText={(typed) => onChange({ [field]: typed })}
        />
      </View>
    );
  }

  return (
    <Stack gap="xs" role="group" aria-label={name} style={styles.job}>
      <Row style={styles.title}>
        <Text variant="subtitle" grow style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('plan.jobs.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <Row wrap align="flex-start">
        {job.bySides ? (
          <>
            {input('length', t('plan.jobs.length'), 'm')}
            {input('height', t('plan.jobs.height'), 'm')}
            {input('openings', t('plan.jobs.openings'), 'm2')}
          </>
        ) : (
          input('amount', t(`plan.jobs.amount.${norm.unit}`), norm.unit)
        )}
        {norm.unit === 'm2' && (
          <Button
            compact
            variant="text"
            tone="trust"
            label={t(job.bySides ? 'plan.jobs.byArea' : 'plan.jobs.bySides')}
            onPress={() => onChange({ bySides: !job.bySides })}
            style={hasLargeText ? styles.wholeLine : styles.switch}
          />
        )}
      </Row>
      {job.bySides && amount !== null && (
        <Text variant="label" tone="trust" tabular>
          {`${t('plan.jobs.amount.m2')}: ${inUnits(amount, 'm2', t, format)}`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  job: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  title: { marginRight: -spacing.md },
  name: { paddingVertical: spacing.sm },
  wholeLine: { width: '100%' },
  field: { flexGrow: 1, flexBasis: '40%' },
  // Level with the box beside it, under that box's label.
  switch: { flexBasis: '48%', marginTop: spacing.xl, paddingHorizontal: spacing.xs },
});
