import {
  aBathroomFromPlanToCompletion,
  anOrderThatChangesAndIsStoodBehind,
  opensAt,
  type Stage,
} from '../support/journeys';
import { postReport, reportProblem, resolveWithRevisit } from './support/aftercareSteps';
import { openAppAs } from './support/app';
import { saveDocument } from './support/documentSteps';
import { openFirm } from './support/firm';
import * as board from './support/operatorSteps';
import * as order from './support/orderSteps';
import { phone } from './support/phone';
import { planBathroom } from './support/planning';
import { bookPlan } from './support/steps';
import { seeIn } from './support/user';

const saveReceipt = async () => (await saveDocument('receipt')).text;

describe.each([
  ['a bathroom goes from plan to completion', aBathroomFromPlanToCompletion],
  ['a three-job order changes and is mended under warranty', anOrderThatChangesAndIsStoodBehind],
])('%s', (_, journey) => {
  const firm = openFirm({ startsAt: opensAt });

  test('on the screens', async () => {
    const stage: Stage = {
      her: await firm.newCustomer(),
      operator: firm.operator,
      consultant: firm.consultant,
      async setClocks(instant) {
        phone.clock.setTo(instant);
        await firm.setClock(instant);
      },
      open: openAppAs,
      sees: seeIn,
      planBathroom,
      she: { ...order, bookPlan, reportProblem, saveReceipt },
      he: { ...board, postReport, resolveWithRevisit },
    };
    await journey(stage);
  }, 540_000);
});
