import type { ReactElement } from 'react';

import {
  addDays,
  closureOn,
  scheduleJobs,
  spanOf,
  type CalendarDate,
  type DateRange,
  type WorkCalendar,
} from '#contract';

import { DateField } from '../../../components/platform/DateField';
import { FilterChips, Stack } from '../../../components/ui';
import { withPhoneIn } from '../../../store/draft/draft';
import { useDraft, useDraftStore, useOrderKind } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { AddressField } from '../address/AddressField';
import type { ConsultationSite } from '../address/AddressForm';
import { TypedAddressField } from '../address/TypedAddressField';
import { UnservedCityNotice } from '../address/UnservedCityNotice';
import { useCalendar } from './useCalendar';

const suggestedDays = 5;

/** The first few days on which work may start. A rest day is one, if she wants it. */
function firstOpenDays({ min, max }: DateRange, calendar: WorkCalendar): CalendarDate[] {
  const days: CalendarDate[] = [];
  for (let day = min; day <= max && days.length < suggestedDays; day = addDays(day, 1)) {
    if (!closureOn(day, calendar)) days.push(day);
  }
  return days;
}

interface AddressProps {
  isUnserved: boolean;
  error?: string;
}

export function JobAddressField(props: AddressProps): ReactElement {
  return useOrderKind() === 'own' ? <OwnAddress {...props} /> : <CallersAddress {...props} />;
}

function CallersAddress({ isUnserved, error }: AddressProps): ReactElement {
  const store = useDraftStore();
  const value = useDraft(({ phoneIn }) => phoneIn?.address ?? null);
  return (
    <Stack gap="sm">
      <TypedAddressField
        value={value}
        error={error}
        onChange={(address) => store.change((draft) => withPhoneIn(draft, { address }))}
      />
      {isUnserved && <UnservedCityNotice />}
    </Stack>
  );
}

function OwnAddress({ isUnserved, error }: AddressProps): ReactElement {
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const value = useDraft(({ addressId }) => addressId);
  const consult = (site?: ConsultationSite): void =>
    navigation.navigate('NewConsultation', { fromDraft: true, ...site });
  return (
    <Stack gap="sm">
      <AddressField
        value={value}
        error={error}
        onChange={(addressId) => draft.update({ addressId })}
        onConsult={consult}
      />
      {isUnserved && <UnservedCityNotice onConsult={() => consult()} />}
    </Stack>
  );
}

/** The calendar, and under it the next few days as one tap each. */
export function StartDateField({
  dates,
  error,
}: {
  dates: DateRange;
  error?: string;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const draft = useDraftStore();
  const startDate = useDraft((current) => current.startDate);
  const jobs = useDraft((current) => current.jobs);
  const calendar = useCalendar();
  const choose = (day: string): void => draft.update({ startDate: day });
  const endDate = startDate && spanOf(scheduleJobs(jobs, startDate, calendar)).endDate;
  const lastDay = endDate && endDate !== startDate ? format.date(endDate) : undefined;
  return (
    <Stack gap="sm">
      <DateField
        {...dates}
        label={t('draft.startDate')}
        calendar={calendar}
        value={startDate}
        error={error}
        hint={lastDay && t('draft.lastDay', { date: lastDay })}
        onChange={choose}
      />
      <FilterChips
        label={t('draft.suggestedDates')}
        options={firstOpenDays(dates, calendar).map((day) => ({
          value: day,
          label: day === dates.min ? t('draft.tomorrow') : format.nearDate(day),
        }))}
        value={startDate ?? ''}
        onChange={choose}
      />
    </Stack>
  );
}
