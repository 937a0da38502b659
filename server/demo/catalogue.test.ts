import { expect, it } from 'vitest';

import { estimateByTrade, workNormIds } from '#contract';

import { serverForTest } from '../testing';
import { sampleMaterials } from './catalogueMaterials';
import { sampleTrades } from './catalogueServices';

it('gives the estimator a sample trade and material for every norm', async () => {
  const operator = await (await serverForTest()).signIn('operator');
  for (const body of sampleTrades) await operator.call('createTrade', { body });
  for (const body of sampleMaterials) await operator.call('createMaterial', { body });
  const catalogue = {
    trades: (await operator.call('listTrades')).items,
    materials: (await operator.call('listMaterials', { query: { linked: true, limit: 200 } }))
      .items,
  };

  const everyWorkItem = workNormIds.map((normId) => ({ normId, amount: 1 }));
  const estimates = estimateByTrade(everyWorkItem, catalogue);
  expect(estimates.filter((each) => !each.trade || each.unmatched.length > 0)).toEqual([]);

  const [plaster] = estimateByTrade([{ normId: 'plaster', amount: 40 }], catalogue);
  expect(plaster?.trade).toMatchObject({ nameEn: 'Mason', dayRateIdr: 150_000 });
  expect(plaster?.materials[0]).toMatchObject({
    material: { name: 'Semen 40 kg', priceIdr: 65_000 },
    quantity: 7,
  });
});
