import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, firstOf, lastOf, limits, type CalendarDate } from '#contract';

import { DateField } from '../../../components/platform/DateField';
import { Button, Chip, FormDialog, IconButton, Row } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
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

function latestEnd(from: CalendarDate): CalendarDate {
  return addDays(from, limits.daysWorkedRange - 1);
}

function PeriodDialog({
  period,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const [{ from, to }, setPeriod] = useState(period);

  function show(chosen: Period): void {
    onClose();
    onChange(chosen);
  }

  return (
    <FormDialog
      visible={useIsFocused()}
      title={t('workers.days.period')}
      message={t('workers.days.limit', { days: limits.daysWorkedRange })}
      submitLabel={t('workers.days.show')}
      onSubmit={() => show({ from, to })}
      onDismiss={onClose}
    >
      <Row>
        <Chip label={t('workers.days.thisWeek')} onPress={() => show(thisWeek())} />
      </Row>
      <DateField
        label={t('business.export.from')}
        value={from}
        onChange={(day) =>
          setPeriod({ from: day, to: firstOf([lastOf([day, to]), latestEnd(day)]) })
        }
      />
      <DateField
        label={t('business.export.to')}
        value={to}
        min={from}
        max={latestEnd(from)}
        onChange={(day) => setPeriod({ from, to: day })}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ dates: { flexGrow: 1, flexShrink: 1 } });
