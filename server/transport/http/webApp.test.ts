import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../testing';

const server = await startTestServer({
  http: { mapTileUrl: 'https://{s}.tiles.example/{z}/{x}/{y}.png?key=1' },
});
afterAll(() => server.close());

const webDir = join(server.storage.dataDir, 'web');
await mkdir(join(webDir, 'assets'), { recursive: true });
await writeFile(join(webDir, 'index.html'), '<main>');
await writeFile(join(webDir, 'assets/app-1a2b.js'), 'start()');
await writeFile(join(webDir, 'assets/app-1a2b.js.br'), brotliCompressSync('start()'));
await writeFile(join(webDir, '../outside.txt'), 'private');

it.each(['/', '/app', '/app/', '/app/orders/42?tab=1'])('opens the app at %s', async (path) => {
  const response = await fetch(server.url + path);
  expect(response.url).toContain('/app/');
  expect(await response.text()).toBe('<main>');
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

it('lets the page show map tiles and run only its own scripts', async () => {
  const policy = (await fetch(`${server.url}/app/`)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';");
  expect(policy).toContain("img-src 'self' blob: data: https://*.tiles.example;");
});

it.each([
  ['br', 'br'],
  ['identity', null],
])('serves a hashed asset for keeps to a client that accepts %s', async (accepted, encoding) => {
  const headers = { 'accept-encoding': accepted };
  const response = await fetch(`${server.url}/app/assets/app-1a2b.js`, { headers });
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

it.each(['assets/gone-0000.js', '..%2Foutside.txt', '%00.js', `${'x'.repeat(300)}.js`])(
  'refuses a file that the build does not hold (%#)',
  async (path) => {
    const response = await fetch(`${server.url}/app/${path}`);
    expect([404, 422]).toContain(response.status);
    expect(response.headers.get('cache-control')).toBe('no-store');
  },
);
