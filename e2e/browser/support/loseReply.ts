import type { Page } from '@playwright/test';

/** The next such call reaches the server, and its reply never comes back. */
export async function loseReply(
  page: Page,
  method: string,
  path: RegExp,
  send: () => Promise<void>,
): Promise<void> {
  const isTheCall = ({ pathname }: URL): boolean => path.test(pathname);
  await page.route(isTheCall, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  const failure = page.waitForEvent(
    'requestfailed',
    (request) => request.method() === method && isTheCall(new URL(request.url())),
  );
  await send();
  await failure;
  await page.unroute(isTheCall);
}
