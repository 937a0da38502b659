import type { Address, InputOf } from '#contract';

import type { Session } from '../session/openSession';
import { useCommand, useWholeList, type Command, type Query } from './useApi';

export type AddressInput = InputOf<'createAddress', 'body'>;

export function useAddresses(): Query<Address[]> {
  return useWholeList('listAddresses', {});
}

/** Shows a change at once, so that a new address is never chosen before the list knows it. */
function showChange({ queries }: Session, change: (addresses: Address[]) => Address[]): void {
  queries.client.setQueriesData<Address[]>({ queryKey: ['listAddresses'] }, (addresses = []) =>
    change(addresses),
  );
}

/** Changes the address with this id, or adds one. */
export function useSaveAddress(id?: string): Command<AddressInput, Address> {
  return useCommand(async (session, body) => {
    const { api } = session;
    const saved = await (id
      ? api.updateAddress({ params: { id }, body })
      : api.createAddress({ body }));
    showChange(session, (addresses) =>
      id
        ? addresses.map((address) => (address.id === id ? saved : address))
        : [...addresses, saved],
    );
    return saved;
  });
}

export function useRemoveAddress(): Command<string> {
  return useCommand(async (session, id) => {
    await session.api.deleteAddress({ params: { id } });
    showChange(session, (addresses) => addresses.filter((address) => address.id !== id));
  });
}
