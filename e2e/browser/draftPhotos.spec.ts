import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { ApiUser } from '../support/apiUser';
import { button, choosePhoto, field, shown, submitOrder } from './steps/customer';
import { editStoredDraft, review, test } from './steps/draft';
import { expect } from './support/test';

const swept = '/photos/00000000-0000-4000-8000-000000000000?expires=1&signature=old';

async function png(width: number, height: number) {
  const image = sharp({ create: { width, height, channels: 3, background: '#2f6fb0' } });
  return { name: 'photo.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

async function choose(page: Page, ...files: Awaited<ReturnType<typeof png>>[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles(files);
}

async function uploadsEnd(page: Page, lastPhoto: string): Promise<void> {
  await expect(button(page, lastPhoto)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(0);
}

/** Submits, and gives the width of each photo that the order holds. */
async function orderedWidths({ page, call }: { page: Page } & ApiUser): Promise<number[]> {
  const { photoUrls } = await call('getBooking', { params: { id: await submitOrder(page) } });
  const widthOf = async (link: string) =>
    (await sharp(await (await page.request.get(link)).body()).metadata()).width;
  return Promise.all(photoUrls.map(widthOf));
}

test('a photo that failed to upload holds the form, survives a restart and keeps its place', async ({
  customer,
}) => {
  const { page } = customer;
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await button(page, /Add photo/).click();
  await choose(page, await png(100, 100), await png(200, 100));
  await uploadsEnd(page, 'Photo 2');
  await button(page, 'Continue').click();
  await expect(page.getByText('Retry or remove the photo that failed.')).toBeVisible();
  // Each press leads back to the photo, and none to the next step.
  await field(page, 'Workers').scrollIntoViewIfNeeded();
  await button(page, 'Continue').click();
  await expect(button(page, 'Upload photo 1 again')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Book a job' })).toBeVisible();

  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await page.reload();
  await button(page, 'Upload photo 1 again').click();
  await uploadsEnd(page, 'Photo 2');
  await review(page);
  await expect(shown(page, 'job-summary').getByRole('button', { name: 'Photo 1' })).toBeVisible();
  expect(await orderedWidths(customer)).toEqual([100, 200]);
});

test('a photo whose link has expired and whose upload is gone still shows, and is ordered', async ({
  customer,
}) => {
  const { page } = customer;
  await button(page, /Add photo/).click();
  await choose(page, await png(100, 100), await png(200, 100));
  await uploadsEnd(page, 'Photo 2');
  await editStoredDraft(page, /\/photos\/[^"]+/, swept);
  await page.reload();

  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 100);
  await review(page);
  expect(await orderedWidths(customer)).toEqual([100, 200]);
});

test("0.1.0's draft keeps its id and content, and says which photos are missing", async ({
  customer,
}) => {
  const { page } = customer;
  await button(page, /Add photo/).click();
  const uploaded = page.waitForResponse('**/uploads');
  await choosePhoto(page);
  const { url } = (await (await uploaded).json()) as { url: string };
  await review(page);
  // It held links alone, and kept no copies.
  const links = JSON.stringify([url.replace(/expires=\d+/, 'expires=1'), swept]);
  await editStoredDraft(page, /"photos":\[.*?\]/, `"photoUrls":${links}`);
  await editStoredDraft(page, /,"priceChanges":\[\]/, '');
  await editStoredDraft(page, /"jobs":\[\{(.*?)\}\]/, '$1,"planId":null');
  const id = '11111111-1111-4111-8111-111111111111';
  await editStoredDraft(
    page,
    /"version":3,"state":\{"id":"[^"]+"/,
    `"version":1,"state":{"id":"${id}"`,
  );

  await page.goto('/app/book');
  await expect(page.getByText('Photos 1, 2 cannot be shown here.')).toBeVisible();
  await page.goto('/app/book/review');
  await expect(
    page.getByText(/^Photo 2 is no longer on this device/).filter({ visible: true }),
  ).toBeVisible();
  await expect(button(page, 'Submit order')).toBeDisabled();
  await button(page, 'Remove photo 2').click();
  await expect(button(page, 'Submit order')).toBeEnabled();

  // Its renewed link is fetched again when a lost connection returns.
  await customer.loseServer();
  await page.goto('/app/book');
  const thumbnail = button(page, 'Photo 1').locator('img');
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(thumbnail).toHaveCount(0);
  customer.regainServer();
  await expect(thumbnail).toHaveAttribute('src', /size=thumb/);

  await page.goto('/app/book/review');
  expect(await orderedWidths(customer)).toEqual([600]);
  expect(await customer.call('getBooking', { params: { id } })).toMatchObject({
    status: 'submitted',
    totalIdr: 1_628_000,
  });
});

test('a PDF and a HEIC photo are named, and a long receipt stays readable', async ({
  customer,
}) => {
  const { page } = customer;
  await button(page, /Add photo/).click();
  await choose(page, {
    name: 'bukti.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(page.getByRole('alert')).toContainText(/“bukti.pdf” is a PDF.*take a screenshot/);
  await choose(page, {
    name: 'IMG_1.HEIC',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from('\0\0\0\x18ftypheic'),
  });
  await expect(page.getByRole('alert')).toContainText(/“IMG_1.HEIC” is a HEIC photo.*JPEG/);

  await choose(page, await png(1080, 6000));
  await uploadsEnd(page, 'Photo 1');
  await button(page, 'Photo 1').click();
  const opened = page.getByRole('dialog').locator('img');
  await expect.poll(async () => (await opened.boundingBox())?.height).toBeCloseTo(2000, -2);
  await button(page, 'Close').click();
  await review(page);
  expect(await orderedWidths(customer)).toEqual([678]);
});

test('signing out erases the copies of her photos', async ({ customer: { page } }) => {
  const copies = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('kept-photos');
          opening.onsuccess = () => {
            const all = opening.result
              .transaction('kept-photos')
              .objectStore('kept-photos')
              .count();
            all.onsuccess = () => resolve(all.result);
          };
        }),
    );
  await button(page, /Add photo/).click();
  await choosePhoto(page);
  await uploadsEnd(page, 'Photo 1');
  await expect.poll(copies).toBe(1);

  await page.goto('/app/profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(copies).toBe(0);
});
