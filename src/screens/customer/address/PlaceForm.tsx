import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  addressInput,
  citiesMeantBy,
  findCity,
  otherNamesOf,
  type City,
  type Place,
} from '#contract';

import {
  Dialog,
  FormDialog,
  FormField,
  QueryState,
  SelectField,
  useRecordForm,
} from '../../../components/ui';
import { useServedCities } from '../../../store/queries/catalogue';
import { useIssueText, useT } from '../../../utils/i18n';
import { CitySuggestions } from './CitySuggestions';
import { PinField } from './PinField';
import { UnservedCityNotice } from './UnservedCityNotice';
import { usePin } from './usePin';

const typedFields = addressInput.omit({ lat: true, lng: true, pinPlaced: true });
const anotherCity = 'another';

interface Props {
  /** Left out for a new one. */
  address?: Place;
  /** Of the request that saves it, where there is one. */
  saving?: { isPending: boolean; error: unknown };
  submitLabel?: string;
  onSubmit: (place: Place) => void;
  onDismiss: () => void;
  /** Offered as soon as the city turns out not to be served. Gets as much as she has typed. */
  onConsult?: (site: Place | { city: string }) => void;
}

/** The Address Picker: a city, text fields and a map pin. */
export function PlaceForm(props: Props): ReactElement {
  const t = useT();
  const cities = useServedCities();
  const title = t(props.address ? 'address.edit' : 'address.add');
  if (cities.data) return <Form {...props} title={title} cities={cities.data} />;
  return (
    <Dialog visible title={title} onDismiss={props.onDismiss}>
      <QueryState query={cities} />
    </Dialog>
  );
}

function Form({
  address,
  cities,
  title,
  submitLabel,
  saving,
  onSubmit,
  onDismiss,
  onConsult,
}: Props & { title: string; cities: City[] }): ReactElement {
  const t = useT();
  const issueText = useIssueText();
  const form = useRecordForm(typedFields, {
    label: address?.label ?? t('address.defaultLabel'),
    line: address?.line ?? '',
    city: address?.city ?? '',
    directions: address?.directions ?? '',
  });
  const { control, handleSubmit, setValue, getValues, formState } = form;
  const cityName = useWatch({ control, name: 'city' });
  const servedCity = findCity(cities, cityName);
  const [isTypingCity, setIsTypingCity] = useState(address !== undefined && !servedCity);
  const isAnotherCity = isTypingCity || (cityName !== '' && !servedCity);
  const suggested = citiesMeantBy(cities, cityName);
  const pin = usePin(cities, cityName, address);

  function chooseCity(id: string): void {
    const name = cities.find((served) => served.id === id)?.name ?? '';
    setIsTypingCity(name === '');
    setValue('city', name, { shouldDirty: true, shouldValidate: name !== '' });
    pin.adopt(name);
  }

  function submit(take: (place: Place) => void): void {
    void handleSubmit(({ directions = null, ...typed }) =>
      take({
        ...typed,
        directions,
        city: servedCity?.name ?? typed.city,
        ...pin.position,
        pinPlaced: pin.isPlaced,
      }),
    )();
  }

  function consult(): void {
    if (getValues('line').trim() === '') onConsult?.({ city: cityName });
    else submit((place) => onConsult?.(place));
  }

  return (
    <FormDialog
      visible
      needsConnection={saving !== undefined}
      title={title}
      submitLabel={submitLabel}
      dirty={form.isEdited || pin.isEdited}
      loading={saving?.isPending}
      error={saving?.error}
      onSubmit={() => submit(onSubmit)}
      onDismiss={onDismiss}
    >
      <SelectField
        label={t('address.city')}
        icon="city-variant-outline"
        options={[
          ...cities.map(({ id, name }) => ({
            value: id,
            label: name,
            keywords: otherNamesOf(name),
          })),
          { value: anotherCity, label: t('address.anotherCity'), isCatchAll: true },
        ]}
        value={isAnotherCity ? anotherCity : (servedCity?.id ?? '')}
        error={isAnotherCity ? undefined : issueText(formState.errors.city?.message)}
        onChange={chooseCity}
      />
      {isAnotherCity && (
        <FormField
          control={control}
          name="city"
          label={t('address.cityName')}
          autoCapitalize="words"
          onTyped={() => setIsTypingCity(true)}
        />
      )}
      {isAnotherCity &&
        !servedCity &&
        (suggested.length > 0 ? (
          <CitySuggestions cities={suggested} onPick={chooseCity} />
        ) : (
          <UnservedCityNotice onConsult={onConsult && consult} />
        ))}
      <FormField
        control={control}
        name="line"
        label={t('address.line')}
        placeholder={t('address.lineExample')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormField
        optional
        control={control}
        name="directions"
        label={t('address.directions')}
        placeholder={t('address.directionsExample')}
      />
      <PinField pin={pin} cityName={servedCity?.name ?? cityName} />
      <FormField
        control={control}
        name="label"
        label={t('address.label')}
        hint={t('address.labelHint')}
        autoCapitalize="words"
      />
    </FormDialog>
  );
}
