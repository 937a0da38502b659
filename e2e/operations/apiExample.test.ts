import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { releasedFile } from '../../server/testing/releases';
import { createDataDir, startServerProcess } from '../support/serverProcess';

const page = readFile('docs/api.md', 'utf8');
const firstBlock = async (language: string) =>
  (await page).split(`\`\`\`${language}\n`)[1]!.split('```')[0]!;

const scripts = {
  today: () => firstBlock('sh'),
  '0.1.0': () => readFile(releasedFile('first-order.sh'), 'utf8'),
};

it.each(['today', '0.1.0'] as const)(
  'takes the first order of the API page of %s',
  async (release) => {
    const data = await createDataDir();
    const server = await startServerProcess('demo', { DATA_DIR: data.path });
    onTestFinished(() => server.stop().then(data.remove));

    const script = (await scripts[release]()).replace('http://127.0.0.1:3000', server.url);
    const { stdout } = await promisify(execFile)('bash', ['-c', script]);
    expect(JSON.parse(stdout)).toEqual(JSON.parse(await firstBlock('json')));
  },
);
