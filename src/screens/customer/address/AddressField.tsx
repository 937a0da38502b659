import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ChoiceRow, Dialog, FieldButton, QueryState } from '../../../components/ui';
import { useAddresses } from '../../../store/queries/addresses';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { AddressForm, type ConsultationSite } from './AddressForm';
import { AddressLines } from './AddressLines';

interface Props {
  /** The id of a saved address. */
  value: string | null;
  /** Gets null only when the field is optional. */
  onChange: (addressId: string | null) => void;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Offered when a new address is in a city that is not served. */
  onConsult?: (site: ConsultationSite) => void;
}

/** Chooses one of the saved addresses, or a new one. */
export function AddressField({ value, onChange, onConsult, ...field }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const addresses = useAddresses();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const chosen = addresses.data?.find(({ id }) => id === value);

  // With nothing to choose from, she goes straight to the form, even if the list arrives late.
  if (isChoosing && addresses.data?.length === 0) {
    setIsChoosing(false);
    setIsAdding(true);
  }

  function close(): void {
    setIsAdding(false);
    setIsChoosing(false);
  }

  function choose(addressId: string | null): void {
    close();
    onChange(addressId);
  }

  function consult(site: ConsultationSite): void {
    close();
    onConsult?.(site);
  }

  const form = isAdding && (
    <AddressForm
      submitLabel={t('address.use')}
      onSaved={({ id }) => choose(id)}
      onDismiss={() => setIsAdding(false)}
      onConsult={onConsult && consult}
    />
  );

  return (
    <View>
      <FieldButton
        {...field}
        label={t('address.address')}
        icon="map-marker-outline"
        text={chosen && `${chosen.label} · ${format.address(chosen)}`}
        placeholder={t('address.choose')}
        onPress={() => setIsChoosing(true)}
      />
      <Dialog
        flush
        visible={isChoosing}
        title={t('address.choose')}
        onDismiss={close}
        footer={
          <Button
            variant="tonal"
            icon="plus"
            label={t('address.add')}
            onPress={() => setIsAdding(true)}
          />
        }
      >
        <QueryState query={addresses}>
          {(saved) => (
            <View role="radiogroup" aria-label={t('address.saved')}>
              {saved.map((address) => (
                <ChoiceRow
                  key={address.id}
                  title={address.label}
                  checked={address === chosen}
                  onPress={() => choose(address.id)}
                >
                  <AddressLines address={address} />
                </ChoiceRow>
              ))}
              {field.optional && (
                <ChoiceRow
                  title={t('address.none')}
                  checked={!chosen}
                  onPress={() => choose(null)}
                />
              )}
            </View>
          )}
        </QueryState>
        {form}
      </Dialog>
      {!isChoosing && form}
    </View>
  );
}
