import { join } from 'node:path';

import { buildDir } from '../../support/serverProcess';

export const sheetsDir = join(buildDir, 'screenshots');
/** One folder of single pictures for each sheet or composite. */
export const picturesDir = join(sheetsDir, 'pictures');

interface Composite {
  file: string;
  isDesk: boolean;
  stops: { walk: string; name: string }[];
}

export const readmePictures: Composite[] = [
  {
    file: 'docs/screenshots/customer.webp',
    isDesk: false,
    stops: [
      { walk: 'newcomer', name: 'home' },
      { walk: 'ready-orders', name: 'common job' },
      { walk: 'plan', name: 'plan card' },
      { walk: 'changing', name: 'change proposed' },
      { walk: 'changing', name: 'five jobs under way' },
    ],
  },
  {
    file: 'docs/screenshots/staff.webp',
    isDesk: true,
    stops: [
      { walk: 'payments', name: 'proof to check' },
      { walk: 'schedule', name: 'this week' },
    ],
  },
];
