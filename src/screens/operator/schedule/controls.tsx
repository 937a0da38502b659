import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  cityKey,
  firstOf,
  lastOf,
  weekOf,
  type CalendarDate,
  type Trade,
} from '#contract';

import { DatePicker } from '../../../components/platform/DatePicker';
import { radius, spacing, touchTarget, useIsWide } from '../../../components/theme';
import {
  Chip,
  ChipRow,
  ChoiceRow,
  Dialog,
  IconButton,
  Row,
  Text,
  Touchable,
  type IconName,
  type Option,
} from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { Filters } from './lines';

interface WeekProps {
  day: CalendarDate;
  onChange: (day: CalendarDate) => void;
}

export function WeekControl({ day, onChange }: WeekProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const week = weekOf(day);
  const dates = format.dateRange(firstOf(week), lastOf(week));
  return (
    <Row gap="none" style={useIsWide() ? styles.weekAtADesk : styles.week}>
      <IconButton
        icon="chevron-left"
        label={t('schedule.previousWeek')}
        onPress={() => onChange(addDays(day, -7))}
      />
      <Touchable
        aria-label={`${t('schedule.goToDate')}: ${dates}`}
        onPress={() => setIsPicking(true)}
        style={styles.dates}
      >
        <Text variant="subtitle" align="center">
          {dates}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('schedule.nextWeek')}
        onPress={() => onChange(addDays(day, 7))}
      />
      {isPicking && (
        <DatePicker
          title={t('schedule.goToDate')}
          value={day}
          initial={day}

          onPick={(picked) => {
            setIsPicking(false);
            onChange(picked);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

interface FilterProps {
  filters: Filters;
  trades: Trade[];
  /** Of every worker and job, as they were typed. */
  cities: string[];
  onChange: (filters: Filters) => void;
  /** Left out while today is what shows. */
  onToday?: () => void;
}

export function FilterControls({
  filters,
  trades,
  cities,
  onChange,
  onToday,
}: FilterProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const spellings = [...new Set([...cities, filters.city ?? []].flat())];
  const distinct = new Map(spellings.map((city) => [cityKey(city), city]));
  return (
    <ChipRow>
      {onToday && <Chip icon="calendar-today" label={t('common.today')} onPress={onToday} />}
      <FilterChip
        title={t('schedule.trade')}
        icon="hammer-wrench"
        value={filters.trade}
        options={[
          { value: undefined, label: t('schedule.allTrades') },
          ...trades.map((trade) => ({ value: trade.id, label: format.name(trade) })),
        ]}
        onChange={(trade) => onChange({ trade })}
      />
      <FilterChip
        title={t('schedule.city')}
        icon="map-marker-outline"
        value={filters.city && distinct.get(cityKey(filters.city))}
        options={[
          { value: undefined, label: t('schedule.allCities') },
          ...[...distinct.values()].sort().map((city) => ({ value: city, label: city })),
        ]}
        onChange={(city) => onChange({ city })}
      />
    </ChipRow>
  );
}

interface FilterChipProps {
  title: string;
  icon: IconName;
  value: string | undefined;
  options: Option<string | undefined>[];
  onChange: (value: string | undefined) => void;
}

function FilterChip({ title, icon, value, options, onChange }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon={value === undefined ? icon : 'filter'}
        label={chosen?.label ?? title}
        onPress={() => setIsOpen(true)}
      />
      <Dialog flush visible={isOpen} title={title} onDismiss={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ChoiceRow
              key={option.value ?? ''}
              title={option.label}
              checked={option === chosen}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -spacing.md },
  weekAtADesk: { minWidth: 320, marginLeft: -spacing.md },
  dates: { flex: 1, justifyContent: 'center', minHeight: touchTarget, borderRadius: radius },
});
