import { afterAll, expect, it } from 'vitest';

import {
  estimatePlan,
  normTrades,
  roomJobs,
  roomTemplateIds,
  tradeFor,
  workNormIds,
  type Plan,
  type Room,
} from '#contract';

import { startTestServer } from '../testing';
import { claimedChat } from '../testing/chats';
import { sampleMaterials } from './catalogueMaterials';
import { sampleTrades } from './catalogueServices';

const server = await startTestServer();
afterAll(() => server.close());

const operator = await server.signIn('operator');
for (const body of sampleTrades) await operator.call('createTrade', { body });
for (const body of sampleMaterials) await operator.call('createMaterial', { body });
const trades = (await operator.call('listTrades')).items;
const linked = await operator.call('listMaterials', { query: { linked: true, limit: 200 } });

it('gives the estimator a sample trade and material for every norm', () => {
  const items = workNormIds.map((normId) => ({ normId, amount: 1 }));
  expect(estimatePlan([{ items, ownFigures: [] }], linked.items).unmatched).toEqual([]);
  expect(normTrades.filter((normTrade) => !tradeFor(normTrade, trades))).toEqual([]);
  expect(tradeFor('roofer', trades)).toMatchObject({ nameEn: 'Roofer' });
});

it('sends a plan for every room template, and keeps its measurements', async () => {
  const { id: consultationId, consultant } = await claimedChat(server);
  const plans: Plan[] = [];
  for (const template of roomTemplateIds) {
    const room: Room = { template, length: 2, width: 2.5 };
    const steps = roomJobs(room);
    const measured = steps.map(({ normTrade, items, ownFigures }) => ({
      tradeId: tradeFor(normTrade, trades)!.id,
      items,
      ownFigures: ownFigures.map((figure) => ({ ...figure, personDays: 2 })),
    }));
    const estimate = estimatePlan(measured, linked.items);
    const measurements = { room, jobs: measured };
    const jobs = estimate.jobs.map(({ workerCount, days }, index) => {
      const { alongside, waitDays } = steps[index]!;
      return { tradeId: measured[index]!.tradeId, workerCount, days, alongside, waitDays };
    });
    const materials = estimate.materials.map(({ material, quantity }) => ({
      materialId: material.id,
      quantity,
    }));
    const plan = await consultant.call('createPlan', {
      body: { consultationId, jobs, materials, measurements },
    });
    expect(plan).toMatchObject({ jobs, measurements });
    plans.push(plan);
  }
  // The bathroom of docs/estimator.md, priced apart from the code.
  expect(plans[0]).toMatchObject({ laborIdr: 7_485_000, materialsIdr: 8_582_129 });
});
