import { format } from 'node:util';
import { transitionsEnd } from '../../../src/utils/device/transitions';
import { phone } from './phone';
import { removeFiles } from './standIns/disk';
import { relay } from './standIns/network';

beforeEach(async () => {
  // The last test's dialogs are still leaving.
  await transitionsEnd();
  for (const part of Object.values(phone)) part.reset();
});

// What would be a red or yellow box on a developer's phone fails the test.
const complaints: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...parts) => void complaints.push(format(...parts));
}

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});

afterAll(async () => {
  await relay.stop();
  removeFiles();
});
