import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/apiUser';
import {
  aBathroomFromPlanToCompletion,
  anOrderThatChangesAndIsStoodBehind,
  opensAt,
  type Stage,
} from '../support/journeys';
import { startDemoAt } from '../support/serverProcess';
import * as aftercare from './steps/aftercare';
import { planBathroom } from './steps/consult';
import { bookPlan, saveAddress, shown } from './steps/customer';
import { saveDocument } from './steps/documents';
import * as board from './steps/operator';
import * as order from './steps/order';
import { expect, test as base } from './support/test';

/** A step taken on a saved copy of the order would rightly be held up once the true one arrived. */
function forgetAllButTheSession(): void {
  for (const key of Object.keys(localStorage)) {
    if (!key.startsWith('signedIn')) localStorage.removeItem(key);
  }
}

const test = base.extend<{ stage: Stage }>({
  async server({ settings }, use) {
    const server = await startDemoAt(opensAt, settings);
    await use(server);
    await server.stop();
  },

  async stage({ server, apiUser, signedIn }, use) {
    const customer = await apiUser('newCustomer');
    const pages = new Map<ApiUser, Page>();
    let [page, now] = [undefined as unknown as Page, opensAt];
    const onScreen =
      <Args extends unknown[], Result>(step: (page: Page, ...args: Args) => Result) =>
      (...args: Args) =>
        step(page, ...args);

    await use({
      her: { ...customer, addressId: (await saveAddress(customer)).id },
      operator: await apiUser('operator'),
      consultant: await apiUser('consultant'),
      setClocks: (instant) => server.setClock((now = instant)),
      async open(person, path) {
        if (!pages.has(person)) {
          pages.set(person, (await signedIn(person)).page);
          await pages.get(person)!.addInitScript(forgetAllButTheSession);
        }
        page = pages.get(person)!;
        await page.clock.setSystemTime(now);
        await page.goto(`/app/${path}`);
      },
      sees: (testId, text) => expect(shown(page, testId)).toContainText(text),
      planBathroom: onScreen(planBathroom),
      she: {
        bookPlan: onScreen(bookPlan),
        payWhatIsDue: onScreen(order.payWhatIsDue),
        acceptChange: onScreen(order.acceptChange),
        addMaterials: onScreen(order.addMaterials),
        completeOrder: onScreen(order.completeOrder),
        reportProblem: onScreen(aftercare.reportProblem),
        saveReceipt: async () => (await saveDocument(page, 'receipt')).text,
      },
      he: {
        confirmWithSuggestedCrews: onScreen(board.confirmWithSuggestedCrews),
        fillCrews: onScreen(board.fillCrews),
        verifyPayment: onScreen(board.verifyPayment),
        startJob: onScreen(board.startJob),
        finishJob: onScreen(board.finishJob),
        extendJob: onScreen(board.extendJob),
        proposeChange: onScreen(board.proposeChange),
        acceptChange: onScreen(board.acceptChange),
        postReport: onScreen(aftercare.postReport),
        resolveWithRevisit: onScreen(aftercare.resolveWithRevisit),
      },
    });
  },
});

test.slow();

test('a bathroom goes from plan to completion, across a Sunday and a closed week', ({ stage }) =>
  aBathroomFromPlanToCompletion(stage));

test('a three-job order changes, runs over, is paid, and is mended under warranty', ({ stage }) =>
  anOrderThatChangesAndIsStoodBehind(stage));
