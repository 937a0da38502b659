import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inUnits, issueMessage, ownWorks, unitName, workNorms, type WorkNorm } from '#contract';

import { spacing, useHasLargeText } from '../../../components/theme';
import { Button, IconButton, Pill, Row, Stack, Text, TextField } from '../../../components/ui';
import type { TypedOwnFigure, TypedWorkItem } from '../../../store/plans/planDraft';
import {
  readOwnFigure,
  readWorkItem,
  type MeasureField,
  type MeasureIssues,
} from '../../../store/plans/readWork';
import { useFormat } from '../../../utils/format';
import { useIssueText, useLanguage, useT } from '../../../utils/i18n';

interface WorkProps<Work> {
  onChange: (changes: Partial<Work>) => void;
  onRemove: () => void;
}

export function WorkItemFields({
  item,
  autoFocus,
  onChange,
  onRemove,
}: WorkProps<TypedWorkItem> & { item: TypedWorkItem; autoFocus: boolean }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const norm = workNorms[item.normId];
  const { measured, issues } = readWorkItem(item);
  const input = (
    field: Exclude<MeasureField, 'personDays'>,
    label: string,
    unit: WorkNorm['unit'],
  ): ReactElement => (
    <SizeField
      {...{ field, label, unit, issues }}
      autoFocus={autoFocus && (field === 'amount' || field === 'length')}
      value={item[field]}
      onChange={(typed) => onChange({ [field]: typed, followsRoom: false })}
    />
  );

  return (
    <WorkFrame norm={norm} onRemove={onRemove}>
      <Row wrap align="flex-start">
        {item.bySides ? (
          <>
            {input('length', t('plan.workItems.length'), 'm')}
            {input('height', t('plan.workItems.height'), 'm')}
            {input('openings', t('plan.workItems.openings'), 'm2')}
          </>
        ) : (
          input('amount', t(`plan.workItems.amount.${norm.unit}`), norm.unit)
        )}
        {norm.unit === 'm2' && (
          <Button
            compact
            variant="text"
            tone="trust"
            label={t(item.bySides ? 'plan.workItems.byArea' : 'plan.workItems.bySides')}
            onPress={() => onChange({ bySides: !item.bySides })}
            style={hasLargeText ? styles.wholeLine : styles.switch}
          />
        )}
      </Row>
      {measured?.sides && (
        <Text variant="label" tone="trust" tabular>
          {`${t('plan.workItems.amount.m2')}: ${inUnits(measured.amount, 'm2', language)}`}
        </Text>
      )}
    </WorkFrame>
  );
}

export function OwnFigureFields({
  figure,
  onChange,
  onRemove,
}: WorkProps<TypedOwnFigure> & { figure: TypedOwnFigure }): ReactElement {
  const t = useT();
  const work = ownWorks[figure.ownWorkId];
  const { issues } = readOwnFigure(figure);
  return (
    <WorkFrame norm={work} onRemove={onRemove}>
      <Pill icon="account-edit-outline" tone="warning" label={t('plan.ownFigure.mark')} />
      <Text variant="small" quiet>
        {t(work.needsMaterials ? 'plan.ownFigure.needsMaterials' : 'plan.ownFigure.noNorm')}
      </Text>
      <Row wrap align="flex-start">
        <SizeField
          field="amount"
          label={t(`plan.workItems.amount.${work.unit}`)}
          unit={work.unit}
          issues={issues}
          value={figure.amount}
          onChange={(amount) => onChange({ amount, followsRoom: false })}
        />
        <SizeField
          field="personDays"
          label={t('plan.ownFigure.personDays')}
          issues={issues}
          value={figure.personDays}
          onChange={(personDays) => onChange({ personDays })}
        />
      </Row>
    </WorkFrame>
  );
}

interface FrameProps {
  norm: Pick<WorkNorm, 'name' | 'nameEn'>;
  onRemove: () => void;
  children: ReactNode;
}

function WorkFrame({ norm, onRemove, children }: FrameProps): ReactElement {
  const t = useT();
  const name = useFormat().name(norm);
  return (
    <Stack gap="xs" role="group" aria-label={name} style={styles.item}>
      <Row style={styles.title}>
        <Text variant="subtitle" grow style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('plan.workItems.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Stack>
  );
}

interface SizeProps {
  field: MeasureField;
  label: string;
  unit?: WorkNorm['unit'];
  issues: MeasureIssues;
  autoFocus?: boolean;
  value: string;
  onChange: (typed: string) => void;
}

function SizeField({ field, unit, issues, onChange, ...input }: SizeProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const issueText = useIssueText();
  const hasLargeText = useHasLargeText();
  const problem = issues[field];
  const error =
    field === 'openings' && problem?.issue === 'NOT_POSITIVE'
      ? t('plan.workItems.noAreaLeft')
      : problem && issueText(issueMessage(problem.issue, problem.limit));
  return (
    <View style={hasLargeText ? styles.wholeLine : styles.field}>
      <TextField
        {...input}
        measurement
        suffix={unit && unitName(unit, language)}
        maxLength={12}
        error={error}
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  title: { marginRight: -spacing.md },
  name: { paddingVertical: spacing.sm },
  wholeLine: { width: '100%' },
  field: { flexGrow: 1, flexBasis: '40%' },
  // Level with the box beside it, under that box's label.
  switch: { flexBasis: '48%', marginTop: spacing.xl, paddingHorizontal: spacing.xs },
});
