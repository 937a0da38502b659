import type { ReactElement } from 'react';

import type { Address, Place } from '#contract';

import { useSaveAddress } from '../../../store/queries/addresses';
import { PlaceForm } from './PlaceForm';

/** What a consultation is filed under: the address that she saved, or only the city that she typed. */
export type ConsultationSite = { addressId: string } | { city: string };

interface Props {
  /** Left out for a new one. */
  address?: Address;
  submitLabel?: string;
  onSaved: (address: Address) => void;
  onDismiss: () => void;
  /** Offered as soon as the city turns out not to be served. */
  onConsult?: (site: ConsultationSite) => void;
}

/** Adds or changes one of her saved addresses. */
export function AddressForm({ onSaved, onConsult, ...form }: Props): ReactElement {
  const saving = useSaveAddress(form.address?.id);

  function save(place: Place, afterwards?: (saved: Address) => void): void {
    saving.mutate(place, {
      onSuccess(saved) {
        onSaved(saved);
        afterwards?.(saved);
      },
    });
  }

  /** What she has typed goes with her into the consultation. */
  function consult(site: Place | { city: string }): void {
    if ('line' in site) return save(site, ({ id }) => onConsult?.({ addressId: id }));
    form.onDismiss();
    onConsult?.(site);
  }

  return <PlaceForm {...form} saving={saving} onSubmit={save} onConsult={onConsult && consult} />;
}
