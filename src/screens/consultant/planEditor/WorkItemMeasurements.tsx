import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { issueMessage, workNorms, type WorkNorm } from '#contract';

import { spacing, useHasLargeText } from '../../../components/theme';
import { Button, IconButton, Row, Stack, Text, TextField } from '../../../components/ui';
import type { TypedWorkItem } from '../../../store/plans/planDraft';
import { readWorkItem, type MeasureField } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { inUnits } from './words';

interface Props {
  item: TypedWorkItem;
  autoFocus: boolean;
  onChange: (changes: Partial<TypedWorkItem>) => void;
  onRemove: () => void;
}

export function WorkItemMeasurements({ item, autoFocus, onChange, onRemove }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const hasLargeText = useHasLargeText();
  const norm = workNorms[item.normId];
  const name = format.name(norm);
  const { amount, issues } = readWorkItem(item);

  function problemOf(field: MeasureField): string | undefined {
    const problem = issues[field];
    if (field === 'openings' && problem?.issue === 'NOT_POSITIVE')
      return t('plan.workItems.noAreaLeft');
    return problem && issueText(issueMessage(problem.issue, problem.limit));
  }

  function input(field: MeasureField, label: string, unit: WorkNorm['unit']): ReactElement {
    return (
      <View style={hasLargeText ? styles.wholeLine : styles.field}>
        <TextField
          label={label}
          suffix={t(`plan.units.${unit}`)}
          measurement
          autoFocus={autoFocus && (field === 'amount' || field === 'length')}
          maxLength={12}
          value={item[field]}
          error={problemOf(field)}
          onChangeText={(typed) => onChange({ [field]: typed })}
        />
      </View>
    );
  }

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
      {item.bySides && amount !== null && (
        <Text variant="label" tone="trust" tabular>
          {`${t('plan.workItems.amount.m2')}: ${inUnits(amount, 'm2', t, format)}`}
        </Text>
      )}
    </Stack>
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
