import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

/** How to launch the machine's own Chromium, which nothing here downloads. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it (Debian: apt-get install chromium), or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-background-networking', '--disable-quic'] };
}
