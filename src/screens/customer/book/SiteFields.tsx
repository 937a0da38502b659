import type { ReactElement } from 'react';

import { addDays, lastWorkDay, type DateRange } from '#contract';

import { DateField } from '../../../components/platform/DateField';
import { FilterChips, Stack } from '../../../components/ui';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { AddressField } from '../address/AddressField';
import type { ConsultationSite } from '../address/AddressForm';
import { UnservedCityNotice } from '../address/UnservedCityNotice';

const suggestedDays = [0, 1, 2, 3, 4];

export function JobAddressField({
  isUnserved,
  error,
}: {
  isUnserved: boolean;
  error?: string;
}): ReactElement {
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
  const days = useDraft((current) => current.days);
  const choose = (day: string): void => draft.update({ startDate: day });
  const lastDay = startDate && days > 1 ? format.date(lastWorkDay({ startDate, days })) : undefined;
  return (
    <Stack gap="sm">
      <DateField
        {...dates}
        label={t('draft.startDate')}
        value={startDate}
        error={error}
        hint={lastDay && t('draft.lastDay', { date: lastDay })}
        onChange={choose}
      />
      <FilterChips
        label={t('draft.suggestedDates')}
        options={suggestedDays.map((offset) => {
          const day = addDays(dates.min, offset);
          return { value: day, label: offset === 0 ? t('draft.tomorrow') : format.nearDate(day) };
        })}
        value={startDate ?? ''}
        onChange={choose}
      />
    </Stack>
  );
}
