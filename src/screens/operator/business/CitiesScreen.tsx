import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  cityCentre,
  cityInput,
  defaultCentre,
  defaultTimeZone,
  findCity,
  knownCities,
  timeZones,
  type Parsed,
} from '#contract';

import { isMapAvailable, PinMap } from '../../../components/platform/PinMap';
import {
  Field,
  FormField,
  Row,
  SegmentedControl,
  Stack,
  useRecordForm,
} from '../../../components/ui';
import { useServedCities } from '../../../store/queries/catalogue';
import type { Position } from '../../../utils/device/types';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { EntryDialog } from '../entries/EntryDialog';
import {
  EntryListScreen,
  type EntryFormProps,
  type EntryRowProps,
  type EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { Suggestions } from '../entries/Suggestions';
import { asTyped, typedNumber } from '../../shared/typedValues';

const zoneNames = { 'Asia/Jakarta': 'WIB', 'Asia/Makassar': 'WITA', 'Asia/Jayapura': 'WIT' };

function parseDegrees(typed: string): Parsed<number> {
  if (typed.trim() === '') return { ok: false, issue: 'REQUIRED' };
  const value = Number(typed.replace(',', '.').replace('−', '-'));
  return Number.isFinite(value) ? { ok: true, value } : { ok: false, issue: 'NOT_A_NUMBER' };
}

const typedCentre = z.object({
  lat: typedNumber(parseDegrees).pipe(cityInput.shape.lat),
  lng: typedNumber(parseDegrees).pipe(cityInput.shape.lng),
});
const cityForm = cityInput.omit({ lat: true, lng: true }).strip().and(typedCentre.pipe(cityCentre));

const cities: EntryView<'cities'> = {
  kind: 'cities',
  icon: 'map-marker-radius-outline',
  Row: CityRow,
  Form: CityForm,
};

export function CitiesScreen(): ReactElement {
  const t = useT();
  const { goBack } = useAppNavigation();
  return <EntryListScreen view={cities} title={t('catalogue.cities.title')} onBack={goBack} />;
}

function CityRow({ entry, onPress }: EntryRowProps<'cities'>): ReactElement {
  return (
    <EntryRow
      icon={cities.icon}
      title={entry.name}
      subtitle={zoneNames[entry.timeZone]}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function CityForm({ entry, onClose }: EntryFormProps<'cities'>): ReactElement {
  const t = useT();
  const served = useServedCities().data ?? [];
  const values = {
    name: entry?.name ?? '',
    lat: String(entry?.lat ?? ''),
    lng: String(entry?.lng ?? ''),
    timeZone: entry?.timeZone ?? defaultTimeZone,
  };
  const form = useRecordForm(cityForm, values);
  const { control, setValue } = form;
  const zone = useController({ control, name: 'timeZone' }).field;
  const [name, lat, lng] = useWatch({ control, name: ['name', 'lat', 'lng'] });

  function place(centre: Position): void {
    setValue('lat', centre.lat.toFixed(5), asTyped);
    setValue('lng', centre.lng.toFixed(5), asTyped);
  }

  // A known city brings its centre and zone, tapped or typed in full, and takes them away again.
  const known = entry ? undefined : findCity(knownCities, name);
  useEffect(() => {
    if (!known) return;
    setValue('lat', String(known.lat), asTyped);
    setValue('lng', String(known.lng), asTyped);
    setValue('timeZone', known.timeZone, asTyped);
    return () => {
      setValue('lat', '');
      setValue('lng', '');
      setValue('timeZone', defaultTimeZone);
    };
  }, [known, setValue]);
  const facts = {
    [t('catalogue.cities.zone')]: zoneNames[values.timeZone],
    [t('catalogue.cities.lat')]: values.lat,
    [t('catalogue.cities.lng')]: values.lng,
  };

  return (
    <EntryDialog kind="cities" entry={entry} form={form} facts={facts} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('catalogue.name')}
        hint={entry && t('catalogue.cities.renameHint')}
        autoCapitalize="words"
      />
      {!entry && (
        <Suggestions
          names={knownCities.map((city) => city.name).filter((city) => !findCity(served, city))}
          typed={name}
          onPick={(picked) => setValue('name', picked, asTyped)}
        />
      )}
      <Field label={t('catalogue.cities.zone')}>
        <SegmentedControl
          label={t('catalogue.cities.zone')}
          options={timeZones.map((value) => ({ value, label: zoneNames[value] }))}
          value={zone.value}
          onChange={zone.onChange}
        />
      </Field>
      <Row gap="md" align="flex-start">
        {(['lat', 'lng'] as const).map((axis) => (
          <Stack key={axis} grow>
            <FormField control={control} name={axis} label={t(`catalogue.cities.${axis}`)} />
          </Stack>
        ))}
      </Row>
      {isMapAvailable && (
        <Field label={t('catalogue.cities.centre')} hint={t('catalogue.cities.centreHint')}>
          <PinMap
            centre={typedCentre.safeParse({ lat, lng }).data ?? defaultCentre}
            onMove={place}
          />
        </Field>
      )}
    </EntryDialog>
  );
}
