import { phone } from './phone';
import { removeFiles } from './standIns/disk';
import { stopRelay } from './standIns/network';

beforeEach(() => {
  for (const part of Object.values(phone)) part.reset();
});

afterAll(async () => {
  await stopRelay();
  removeFiles();
});
