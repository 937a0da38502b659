import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';

import { deskSize } from '../support/device';
import { schemes, settle, showIn } from './appearance';
import { picturesDir, readmePictures } from './pictures';
import { smallPhone, take } from './walk';
import { walks } from './walks';

const phone = { width: 390, height: 800 };
const tallest = 1700;

/** Makes the window as tall as its content, so that one picture shows the whole screen. */
async function unroll(page: Page): Promise<void> {
  const hidden = await page.evaluate(() => {
    const front = [...document.querySelectorAll('body, [role=dialog]')].at(-1)!;
    const scrollers = [...front.querySelectorAll('div')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto' && !box.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
  await page.setViewportSize({ ...phone, height: Math.min(tallest, phone.height + hidden) });
}

function photographAll(): void {
  for (const walk of walks) {
    for (const language of ['id', 'en'] as const) {
      for (const isDesk of [false, true]) {
        let stops = 10;
        take(walk, { language, isDesk }, async (page, name) => {
          const file = `${stops++} ${name}.png`;
          // It ends at the size that the walk goes on in.
          for (const size of isDesk ? [deskSize] : [phone, smallPhone]) {
            await page.setViewportSize(size);
            await settle(page);
            if (size === phone) await unroll(page);
            for (const scheme of schemes) {
              await showIn(page, scheme);
              const sheet = `${walk.name} ${language} ${size.width} ${scheme}`;
              await page.screenshot({ path: join(picturesDir, sheet, file) });
            }
            await showIn(page, 'light');
          }
        });
      }
    }

    let stops = 10;
    take(walk, { language: 'id', isDesk: false, hasLargeText: true }, async (page, name) => {
      await settle(page);
      const sheet = `${walk.name} id large-text`;
      await page.screenshot({ path: join(picturesDir, sheet, `${stops++} ${name}.png`) });
    });
  }
}

function photographForReadme(): void {
  for (const { file, isDesk, stops } of readmePictures) {
    for (const walk of walks.filter(({ name }) => stops.some((stop) => stop.walk === name))) {
      take(walk, { language: 'en', isDesk }, async (page, name) => {
        const place = stops.findIndex((stop) => stop.walk === walk.name && stop.name === name);
        if (place < 0) return;
        await page.setViewportSize(isDesk ? deskSize : phone);
        await settle(page);
        await page.screenshot({ path: join(picturesDir, basename(file), `${place}.png`) });
        await page.setViewportSize(isDesk ? deskSize : smallPhone);
      });
    }
  }
}

if (process.env.EVERY_STOP) photographAll();
else photographForReadme();
