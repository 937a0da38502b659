import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { settingsChanges, workingHoursInput, type Settings } from '#contract';

import { Card, Notice, SelectField, SwitchRow, Text, useRecordForm } from '../../../components/ui';
import { useFormat, type Format } from '../../../utils/format';
import { useT, type Translate } from '../../../utils/i18n';
import { SettingDialog } from './settingsDialogs';

type WorkWeek = Pick<Settings, 'restDays' | 'workingHours'>;

const week = (['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const).map((name, index) => ({
  day: index + 1,
  name: `business.week.days.${name}` as const,
}));

const halfHours = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

const weekForm = z.object({
  restDays: settingsChanges.shape.restDays.unwrap(),
  workingHours: workingHoursInput,
});

export function workWeekInWords(
  { restDays, workingHours }: WorkWeek,
  t: Translate,
  format: Format,
): string {
  const days = week.filter(({ day }) => restDays.includes(day)).map(({ name }) => t(name));
  const rest =
    days.length > 0
      ? t('business.week.rests', { days: days.join(', ') })
      : t('business.week.everyDay');
  return `${format.hours(workingHours)} · ${rest}`;
}

export function WorkWeekDialog({
  restDays,
  workingHours,
  onClose,
}: WorkWeek & { onClose: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useRecordForm(weekForm, { restDays, workingHours });
  const { control } = form;
  const rest = useController({ control, name: 'restDays' }).field;
  const from = useController({ control, name: 'workingHours.from' }).field;
  const to = useController({ control, name: 'workingHours.to' }).field;
  const worksNoDay = rest.value.length === week.length;
  // A program may have set a time that is not on the half hour.
  const options = [...new Set([...halfHours, workingHours.from, workingHours.to])]
    .sort()
    .map((value) => ({ value, label: format.clockTime(value) }));

  function setWorks(day: number, works: boolean): void {
    rest.onChange(
      week
        .map((each) => each.day)
        .filter((each) => (each === day ? !works : rest.value.includes(each))),
    );
  }

  return (
    <SettingDialog
      setting="week"
      form={form}
      facts={{ [t('business.week.title')]: workWeekInWords({ restDays, workingHours }, t, format) }}
      toChanges={form.editedIn}
      notice={
        worksNoDay ? <Notice tone="error" message={t('business.week.needsADay')} /> : undefined
      }
      onClose={onClose}
    >
      <SelectField
        label={t('business.week.from')}
        options={options}
        value={from.value}
        onChange={from.onChange}
      />
      <SelectField
        label={t('business.week.to')}
        options={options}
        value={to.value}
        onChange={to.onChange}
        error={from.value >= to.value ? t('business.week.endsTooEarly') : undefined}
      />
      <Text variant="subtitle">{t('business.week.workDays')}</Text>
      <Card list>
        {week.map(({ day, name }) => (
          <SwitchRow
            key={day}
            title={t(name)}
            value={!rest.value.includes(day)}
            onChange={(works) => setWorks(day, works)}
          />
        ))}
      </Card>
    </SettingDialog>
  );
}
