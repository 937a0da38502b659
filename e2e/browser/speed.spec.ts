import type { BrowserContext, Page, Request, Response } from '@playwright/test';

import { button, describeJob, saveAddress, shown, submittedOrder } from './steps/customer';
import { askForCode, signIn } from './steps/signIn';
import { waitsByCommonJob, waitsByTrade, waitsToHome } from './steps/waits';
import { demoPhones } from '../support/apiUser';
import { deskSize, phoneSize } from './support/device';
import { startMeter } from './support/meter';
import { expect, test } from './support/test';
import { watchWaits } from './support/waits';

const firstVisitBytes = 320_000;
const laterVisitBytes = 5_000;

async function openSignIn(context: BrowserContext, url: string): Promise<Response[]> {
  const page = await context.newPage();
  const responses: Response[] = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(`${url}/app/`);
  await expect(page.getByLabel('Phone number')).toBeEditable();
  await page.evaluate('document.fonts.load("24px MaterialDesignIcons").then(() => {})');
  await page.waitForLoadState('networkidle');
  await page.close();
  return responses;
}

// Over plain HTTP, browsers accept Brotli only from localhost.
for (const encoding of ['br', 'gzip']) {
  test(`sign-in takes at most 320 kB as ${encoding}, and next to nothing the second time`, async ({
    browser,
    server,
  }) => {
    const meter = await startMeter(server.url);
    // Not the usual device: intercepting requests turns the browser's cache off.
    const context = await browser.newContext({
      viewport: phoneSize,
      locale: 'en-GB',
      extraHTTPHeaders: { 'accept-encoding': encoding },
    });

    const responses = await openSignIn(context, meter.url);
    const first = meter.read();
    await openSignIn(context, meter.url);
    const second = meter.read();
    await context.close();
    meter.close();

    console.log(`${encoding}: ${first} bytes on the first visit, ${second} on the second`);
    const ofType = (type: string) => responses.filter((it) => it.request().resourceType() === type);
    expect(ofType('font')).toHaveLength(1);
    expect(ofType('script').map((it) => it.headers()['content-encoding'])).toContain(encoding);
    expect(first).toBeLessThanOrEqual(firstVisitBytes);
    expect(second).toBeLessThanOrEqual(laterVisitBytes);
  });
}

/** The page's own record, which reaches back to before a test could listen. */
function downloads(page: Page): Promise<string> {
  return page.evaluate('performance.getEntriesByType("resource").map((it) => it.name).join(" ")');
}

test('a customer downloads no staff screens, and the map only when she pins an address', async ({
  visitor,
}) => {
  const { page } = await visitor();
  await signIn(page, { phone: '0812 0000 0001', name: 'Sample Customer' });
  await describeJob(page);
  expect(await downloads(page)).toContain('CustomerNavigator');
  expect(await downloads(page)).not.toMatch(/OperatorNavigator|ConsultantNavigator|leaflet/);

  await button(page, /^Address:/).click();
  await expect.poll(() => downloads(page)).toContain('leaflet');
});

test("the customer's screens are fetched while she signs in, and not a second time", async ({
  browser,
  server,
}) => {
  const meter = await startMeter(server.url);
  const page = await browser.newPage({ viewport: phoneSize, locale: 'en-GB' });
  await page.goto(`${meter.url}/app/`);
  await page.getByLabel('Phone number').fill('0812');
  const links = await page.locator('link[rel="prefetch"]').count();
  await expect
    .poll(async () => (await downloads(page)).match(/\.js\b/g)?.length)
    .toBeGreaterThanOrEqual(
      links + (await page.locator('[src$=".js"], [rel="modulepreload"]').count()),
    );
  expect(await downloads(page)).toContain('CustomerNavigator');

  meter.read();
  await signIn(page, { phone: '0812 0000 0001', name: 'Sample Customer' });
  await expect(button(page, /^Mason/)).toBeVisible();
  // What is left is the API's answers. The screens are several times this size.
  expect(meter.read()).toBeLessThan(40_000);
  await page.close();
  meter.close();
});

for (const [role, own] of [
  ['consultant', 'ConsultantNavigator'],
  ['operator', 'OperatorNavigator'],
] as const) {
  test(`the ${role}'s screens are downloaded after sign-in`, async ({ visitor }) => {
    const { page } = await visitor();
    await expect(page.getByLabel('Phone number')).toBeVisible();
    expect(await downloads(page)).not.toContain('Navigator');

    await signIn(page, { phone: demoPhones[role] });
    expect((await downloads(page)).match(/(Operator|Consultant)Navigator|leaflet/g)).toEqual([own]);
  });
}

/** The phone saves its queries a moment after they arrive. */
async function waitUntilSaved(page: Page, text: string): Promise<void> {
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain(text);
}

test('Orders paints from the cache while every request is still unanswered', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const customer = await apiUser('newCustomer');
  const { code } = await submittedOrder(customer, (await saveAddress(customer)).id);
  const { page } = await signedIn(customer, { path: 'orders' });
  await expect(shown(page, 'order-card')).toHaveCount(1);
  await waitUntilSaved(page, code);

  const held: string[] = [];
  await page.route(
    (url) => !url.href.startsWith(`${server.url}/app`),
    (route) => void held.push(new URL(route.request().url()).pathname),
  );
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();

  await expect(shown(page, 'order-card')).toContainText('Mason');
  await expect.poll(() => held).toContain('/bookings');
  // The banner would mean that the app had waited for its requests to time out.
  await expect(shown(page, 'offline-banner')).toHaveCount(0);
});

test('a change made before the socket first connects is shown, and costs one more read', async ({
  apiUser,
  signedIn,
}) => {
  const customer = await apiUser('newCustomer');
  const address = await saveAddress(customer);
  const { page } = await signedIn(customer, { path: 'icon.svg' });
  let connect = () => {};
  const mayConnect = new Promise<void>((resolve) => (connect = resolve));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    mayConnect.then(() => socket.connectToServer()),
  );
  const ordersRead = page.waitForResponse(/\/bookings\?view=active/);
  await page.goto('/app/');
  await ordersRead;
  await expect(button(page, /^Mason/)).toBeVisible();

  await submittedOrder(customer, address.id);
  connect();
  await expect(page.getByRole('heading', { name: 'Active orders' })).toBeVisible();
  await expect
    .poll(async () => (await downloads(page)).match(/catalogue\/trades/g))
    .toHaveLength(2);
});

function recordCalls(page: Page): string[] {
  const calls: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (request.resourceType() === 'xhr') calls.push(pathname + search);
  });
  return calls;
}

test('Home is one round trip from the code, and an order two waits from Home', async ({
  visitor,
}) => {
  test.slow();
  const { page } = await visitor();
  const count = await watchWaits(page);
  const commonJob = /^Leaking tap, /;
  await askForCode(page, demoPhones.customer);
  const calls = recordCalls(page);
  expect(await waitsToHome(page, count, () => button(page, 'Sign in').click(), commonJob)).toBe(1);
  // The socket has connected since, and was told that it had missed nothing.
  await expect.poll(() => calls).toContain('/me');
  expect(await waitsByTrade(page, count)).toBe(2);
  expect(calls.filter((call) => call.startsWith('/catalogue/common-jobs'))).toEqual([]);

  await page.goto('/app/');
  expect(await waitsByCommonJob(page, count, commonJob)).toBe(2);
});

test('the Orders list crosses the wire in 4 kB', async ({ apiUser, signedIn }) => {
  const customer = await apiUser('customer');
  const { page } = await signedIn(customer, { path: 'icon.svg' });
  const listed = page.waitForResponse(/\/bookings\?withoutCrews/);
  await page.goto('/app/orders');
  const response = await listed;
  expect((await response.body()).length).toBeGreaterThan(10_000);
  expect((await response.request().sizes()).responseBodySize).toBeLessThanOrEqual(4_000);
});

test('a session whose code cannot be downloaded is kept, and opens on another try', async ({
  signedIn,
}) => {
  const { page } = await signedIn('customer', { path: 'icon.svg' });
  await page.route(/openSession/, (route) => route.abort(), { times: 1 });
  await page.goto('/app/');
  await button(page, 'Try again').click();
  await expect(button(page, /^Mason/)).toBeVisible();
});

test('a list scrolled through four pages is brought up to date with two requests', async ({
  signedIn,
}) => {
  const operator = await signedIn('operator', { path: 'icon.svg' });
  const { page } = operator;
  // An event would start a second refresh.
  await page.routeWebSocket(/socket\.io/, () => undefined);
  const count = await watchWaits(page);
  await page.goto('/app/catalogue?kind=materials');
  const { items } = await operator.call('listMaterials', { query: { limit: 200, language: 'en' } });
  const entry = (name: string) => page.getByTestId('entry').filter({ hasText: name });
  const material = items[65]!;
  await page.getByTestId('entry').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(entry(material.nameEn!)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const body = { nameEn: `${material.nameEn}, renamed elsewhere` };
  async function comeBackToAChange(): Promise<void> {
    await operator.call('updateMaterial', { params: { id: material.id }, body });
    await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');
  }
  // Each page needs the cursor of the one before, so each request is a wait.
  expect(await count(comeBackToAChange, entry(body.nameEn))).toBe(2);
  await expect(entry(body.nameEn)).toBeInViewport();
});

function recordPhotos(page: Page): string[] {
  const sizes: string[] = [];
  page.on('request', (request: Request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.startsWith('/photos/')) sizes.push(searchParams.get('size') ?? 'full');
  });
  return sizes;
}

test('orders, bookings and chats fetch thumbnails, and a full photo only when it is opened', async ({
  signedIn,
}) => {
  const customer = await signedIn('customer');
  const operator = await signedIn('operator', { viewport: deskSize });
  const orders = await customer.call('listBookings', { query: { status: 'completed' } });
  const chats = await customer.call('listConsultations', { query: { scope: 'mine' } });
  const order = `orders/${orders.items[0]!.id}`;
  const chat = `chats/${chats.items.find(({ status }) => status === 'claimed')!.id}`;

  for (const [{ page }, path] of [
    [customer, order],
    [customer, chat],
    [operator, order],
  ] as const) {
    const sizes = recordPhotos(page);
    await page.goto(`/app/${path}`);
    const thumbnail = page.locator('[role="button"]:has(img[src*="/photos/"])').first();
    await thumbnail.scrollIntoViewIfNeeded();
    expect(new Set(sizes)).toEqual(new Set(['thumb']));

    await thumbnail.click();
    await expect.poll(() => sizes).toContain('full');
  }
});
