import { address, addressInput, newAddress } from '../schemas/addresses';
import { pageOf, pageQuery } from '../schemas/fields';
import { customers, type EndpointTable } from './endpoint';

export const addressEndpoints = {
  listAddresses: {
    summary: 'List your addresses',
    method: 'GET',
    path: '/addresses',
    access: customers,
    query: pageQuery,
    response: pageOf(address),
  },
  createAddress: {
    summary: 'Save an address',
    method: 'POST',
    path: '/addresses',
    access: customers,
    body: newAddress,
    response: address,
    creates: true,
  },
  updateAddress: {
    summary: 'Change an address',
    method: 'PATCH',
    path: '/addresses/:id',
    access: customers,
    body: addressInput.partial(),
    response: address,
  },
  deleteAddress: {
    summary: 'Remove an address',
    method: 'DELETE',
    path: '/addresses/:id',
    access: customers,
  },
} as const satisfies EndpointTable;
