import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { limits } from '#contract';

import { Button, Chip, FormDialog, IconButton, Row } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { PeriodFields } from '../PeriodFields';
import { shifted, thisWeek, type Period } from './period';

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps back and forth by the period's own length. Its dates open to any other period. */
export function PeriodBar({ period, onChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const dates = format.dateRange(period.from, period.to);
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t('workers.days.earlier')}
        onPress={() => onChange(shifted(period, -1))}
      />
      <Button
        variant="text"
        compact
        icon="calendar-range-outline"
        label={dates}
        accessibilityLabel={`${t('workers.days.period')}: ${dates}`}
        style={styles.dates}
        onPress={() => setIsChoosing(true)}
      />
      <IconButton
        icon="chevron-right"
        label={t('workers.days.later')}
        onPress={() => onChange(shifted(period, 1))}
      />
      {isChoosing && (
        <PeriodDialog period={period} onChange={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </Row>
  );
}

function PeriodDialog({
  period,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const [chosen, setChosen] = useState(period);

  function show(next: Period): void {
    onClose();
    onChange(next);
  }

  return (
    <FormDialog
      visible={useIsFocused()}
      title={t('workers.days.period')}
      message={t('workers.days.limit', { days: limits.daysWorkedRange })}
      submitLabel={t('workers.days.show')}
      onSubmit={() => show(chosen)}
      onDismiss={onClose}
    >
      <Row>
        <Chip label={t('workers.days.thisWeek')} onPress={() => show(thisWeek())} />
      </Row>
      <PeriodFields mostDays={limits.daysWorkedRange} value={chosen} onChange={setChosen} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ dates: { flexGrow: 1, flexShrink: 1 } });
