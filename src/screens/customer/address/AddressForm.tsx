import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { addressInput, findCity, type Address, type City } from '#contract';

import { Dialog, FormDialog, FormField, QueryState, SelectField } from '../../../components/ui';
import { useSaveAddress } from '../../../store/queries/addresses';
import { useServedCities } from '../../../store/queries/catalogue';
import type { Position } from '../../../utils/device/types';
import { useIssueText, useT } from '../../../utils/i18n';
import { centreOf, isInReach } from './pin';
import { PinField } from './PinField';
import { UnservedCityNotice } from './UnservedCityNotice';

const typedFields = addressInput.omit({ lat: true, lng: true });
const anotherCity = 'another';

interface Props {
  /** Left out for a new one. */
  address?: Address;
  submitLabel?: string;
  onSaved: (address: Address) => void;
  onDismiss: () => void;
  /** Offered as soon as the city turns out not to be served. */
  onConsult?: () => void;
}

/** The Address Picker: a city, text fields and a map pin. */
export function AddressForm(props: Props): ReactElement {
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
  onSaved,
  onDismiss,
  onConsult,
}: Props & { title: string; cities: City[] }): ReactElement {
  const t = useT();
  const issueText = useIssueText();
  const save = useSaveAddress(address?.id);
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    resolver: zodResolver(typedFields),
    defaultValues: {
      label: address?.label ?? t('address.defaultLabel'),
      line: address?.line ?? '',
      city: address?.city ?? '',
      directions: address?.directions ?? '',
    },
  });
  const cityName = useWatch({ control, name: 'city' });
  const servedCity = findCity(cities, cityName);
  const [isAnotherCity, setIsAnotherCity] = useState(address !== undefined && !servedCity);
  const [placedPin, setPlacedPin] = useState<Position | undefined>(address);
  const { lat, lng } = placedPin ?? centreOf(cities, cityName);

  function chooseCity(id: string): void {
    const city = cities.find((served) => served.id === id);
    setIsAnotherCity(!city);
    setValue('city', city?.name ?? '', { shouldDirty: true, shouldValidate: city !== undefined });
    if (city && placedPin && !isInReach(placedPin, city)) setPlacedPin(undefined);
  }

  function submit(afterwards?: () => void): void {
    void handleSubmit((typed) =>
      save.mutate(
        { ...typed, city: servedCity?.name ?? typed.city, lat, lng },
        {
          onSuccess(saved) {
            onSaved(saved);
            afterwards?.();
          },
        },
      ),
    )();
  }

  /** An address that she has typed goes with her into the consultation. */
  function consult(): void {
    if (getValues('line').trim() !== '') return submit(onConsult);
    onDismiss();
    onConsult?.();
  }

  return (
    <FormDialog
      visible
      needsConnection
      title={title}
      submitLabel={submitLabel}
      dirty={formState.isDirty || placedPin !== address}
      loading={save.isPending}
      error={save.error}
      onSubmit={() => submit()}
      onDismiss={onDismiss}
    >
      <SelectField
        label={t('address.city')}
        icon="city-variant-outline"
        options={[
          ...cities.map(({ id, name }) => ({ value: id, label: name })),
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
        />
      )}
      {isAnotherCity && !servedCity && <UnservedCityNotice onConsult={onConsult && consult} />}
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
      <PinField position={{ lat, lng }} onChange={setPlacedPin} />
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
