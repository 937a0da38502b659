import { documentModules } from './standIns/documents';
import { locationModules } from './standIns/location';
import { networkModules, relay } from './standIns/network';
import { photoModules } from './standIns/photos';
import { presenterModules } from './standIns/presenter';
import { pushModules } from './standIns/push';
import { systemModules } from './standIns/system';
import { PhoneFormData } from './standIns/uploads';
import { viewModules } from './standIns/views';

const nativeModules = {
  ...documentModules,
  ...locationModules,
  ...networkModules,
  ...photoModules,
  ...presenterModules,
  ...pushModules,
  ...systemModules,
  ...viewModules,
};

for (const [name, load] of Object.entries(nativeModules)) {
  jest.doMock(name, () => ({ __esModule: true, ...load() }));
}
jest.requireActual('@shopify/flash-list/jestSetup');
Object.assign(globalThis, { FormData: PhoneFormData });

// Jest awaits this before it loads a test, so the app finds its build settings in place.
module.exports = async () => {
  process.env.RENOVASI_SERVER_URL = await relay.start();
  process.env.RENOVASI_MAPS_KEY = 'a-key-for-tests';
};
