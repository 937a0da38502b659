// Runs before the full tests, so that a missing program is named at once and not minutes in.
import { findPrograms as findPostgres } from '../../server/testing/postgres';
import { chromiumLaunchOptions as findChromium } from './chromium';

for (const find of [findChromium, findPostgres]) {
  try {
    find();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
