import { expect, it } from 'vitest';

import { offerChanges, type Offer } from './offer';

const trade = { name: 'Tukang', nameEn: null, icon: 'wall', dayRateIdr: 150_000 } as const;
const sand = { materialId: 'sand', name: 'Pasir', nameEn: null, unit: 'sak', unitPriceIdr: 50_000 };
const warranty = { name: 'Garansi', nameEn: null, description: '90 hari', descriptionEn: null };
const seen: Offer = {
  jobs: [{ tradeId: 'mason', trade }],
  materials: [sand],
  premiumPackageId: 'warranty',
  premiumPackage: warranty,
  premiumIdr: 350_000,
};

it('lists each price that changed, even when the total comes out the same', () => {
  const changes = offerChanges(seen, {
    ...seen,
    jobs: [{ tradeId: 'mason', trade: { ...trade, dayRateIdr: 160_000 } }],
    materials: [{ ...sand, unitPriceIdr: 90_000 }],
    premiumIdr: 300_000,
  });
  expect(changes).toMatchObject([
    { id: 'mason', wasIdr: 150_000, priceIdr: 160_000, hasNewTerms: false },
    { id: 'sand', wasIdr: 50_000, priceIdr: 90_000, hasNewTerms: false },
    { id: 'warranty', wasIdr: 350_000, priceIdr: 300_000, hasNewTerms: false },
  ]);
});

it.each<[string, Partial<Offer>]>([
  ['sand', { materials: [{ ...sand, unit: 'kg' }] }],
  ['warranty', { premiumPackage: { ...warranty, description: '30 hari' } }],
  ['warranty', { premiumPackage: { ...warranty, descriptionEn: '30 days' } }],
])('lists new terms of the %s at the same price', (id, change) => {
  expect(offerChanges(seen, { ...seen, ...change })).toMatchObject([{ id, hasNewTerms: true }]);
});

it('ignores new names, and items that only one of the offers holds', () => {
  const materials = [{ ...sand, materialId: 'brick', unitPriceIdr: 900 }];
  expect(
    offerChanges(seen, {
      ...seen,
      materials,
      jobs: [{ tradeId: 'mason', trade: { ...trade, name: 'Batu' } }],
    }),
  ).toEqual([]);
});
