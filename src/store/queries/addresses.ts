import { useState } from 'react';

import type { Address, InputOf } from '#contract';

import { newId } from '../../utils/device/ids';
import { hasCode } from '../api/ApiError';
import type { Session } from '../session/openSession';
import { useCommand, useWholeList, wholeListKey, type Command, type Query } from './useApi';

export type AddressInput = Omit<InputOf<'createAddress', 'body'>, 'id'>;

export function useAddresses(options?: { enabled: boolean }): Query<Address[]> {
  return useWholeList('listAddresses', {}, options);
}

/** Shows a change at once, so that a new address is never chosen before the list knows it. */
function showChange({ queries }: Session, change: (addresses: Address[]) => Address[]): void {
  queries.show<Address[]>(wholeListKey('listAddresses', {}), (addresses = []) => change(addresses));
}

/** Changes the address with this id, or adds one. However often it is tried, it adds only one. */
export function useSaveAddress(id?: string): Command<AddressInput, Address> {
  const [idIfNew] = useState(newId);
  return useCommand(async (session, body) => {
    const { api } = session;
    const saved = await (id
      ? api.updateAddress({ params: { id }, body })
      : api.createAddress({ body: { ...body, id: idIfNew } }));
    showChange(session, (addresses) =>
      addresses.some((address) => address.id === saved.id)
        ? addresses.map((address) => (address.id === saved.id ? saved : address))
        : [...addresses, saved],
    );
    return saved;
  });
}

export function useRemoveAddress(): Command<string> {
  return useCommand(async (session, id) => {
    await session.api.deleteAddress({ params: { id } }).catch((error: unknown) => {
      // An earlier try, or her other phone, has removed it already.
      if (!hasCode(error, 'NOT_FOUND')) throw error;
    });
    showChange(session, (addresses) => addresses.filter((address) => address.id !== id));
  });
}
