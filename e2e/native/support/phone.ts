import { clock } from './standIns/clock';
import { documents } from './standIns/documents';
import { location } from './standIns/location';
import { network } from './standIns/network';
import { photos } from './standIns/photos';
import { presenter } from './standIns/presenter';
import { push } from './standIns/push';
import { storage, system } from './standIns/system';

/**
 * The phone that a test holds: what its user answers, and what its hardware does. Each test starts
 * with a new one. In a test of one component, a call that reaches it belongs inside `act`.
 */
export const phone = {
  clock,
  documents,
  location,
  network,
  photos,
  presenter,
  push,
  storage,
  system,
};
