import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { addDays, closedDatesInput, limits, type CalendarDate, type ClosedDates } from '#contract';

import { DateField } from '../../../../components/platform/DateField';
import { FormField, useRecordForm } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { SettingDialog } from '../settingsDialogs';
import { OrdersHit } from './OrdersHit';
import { closing, today } from './ranges';

interface Props {
  closedDates: ClosedDates[];
  onClose: () => void;
}

function latestEnd(from: CalendarDate): CalendarDate {
  return addDays(from, limits.closedRangeDays - 1);
}

export function CloseDatesDialog({ closedDates, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useRecordForm(closedDatesInput, { name: '', from: '', to: '' });
  const { control } = form;
  const from = useController({ control, name: 'from' });
  const to = useController({ control, name: 'to' }).field;
  const first = from.field.value;

  function startOn(day: CalendarDate): void {
    if (to.value < day || to.value > latestEnd(day)) to.onChange(day);
    from.field.onChange(day);
  }

  return (
    <SettingDialog
      setting="closing"
      form={form}
      facts={Object.fromEntries(
        closedDates.map((range) => [format.dateRange(range.from, range.to), range.name]),
      )}
      toChanges={(range) => closing(closedDates, range)}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('business.closing.name')}
        placeholder="Idul Fitri"
      />
      <DateField
        label={t('business.export.from')}
        value={first || null}
        min={today()}
        error={from.fieldState.error && t('issues.REQUIRED')}
        onChange={startOn}
      />
      {first !== '' && (
        <>
          <DateField
            label={t('business.export.to')}
            value={to.value}
            min={first}
            max={latestEnd(first)}
            onChange={to.onChange}
          />
          <OrdersHit from={first} to={to.value} />
        </>
      )}
    </SettingDialog>
  );
}
