import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Place } from '#contract';

import { FieldButton } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { PlaceForm } from './PlaceForm';

interface Props {
  value: Place | null;
  onChange: (place: Place) => void;
  error?: string;
}

/** An address that is only typed, and saved to nobody's list. */
export function TypedAddressField({ value, onChange, error }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <FieldButton
        label={t('address.address')}
        icon="map-marker-outline"
        text={value ? format.address(value) : undefined}
        placeholder={t('draft.phoneIn.typeAddress')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceForm
          address={value ?? undefined}
          submitLabel={t('address.use')}
          onDismiss={() => setIsOpen(false)}
          onSubmit={(place) => {
            setIsOpen(false);
            onChange(place);
          }}
        />
      )}
    </View>
  );
}
