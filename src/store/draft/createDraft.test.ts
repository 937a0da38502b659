import { limits, type MaterialLine } from '#contract';

import { createUserStorage } from '../session/userStorage';
import { createDraft, emptyDraft } from './createDraft';
import { priceChanges, subtotalOf, withoutItems, type Draft } from './draft';

const mason = {
  id: 'mason',
  name: 'Tukang',
  nameEn: null,
  icon: 'wall',
  dayRateIdr: 150_000,
} as const;
const warranty = {
  id: 'warranty',
  name: 'Garansi',
  nameEn: null,
  description: '',
  descriptionEn: null,
  priceIdr: 350_000,
};
const photo = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

function line(materialId: string, quantity: number, unitPriceIdr = 65_000): MaterialLine {
  return { materialId, name: materialId, nameEn: null, unit: 'sak', quantity, unitPriceIdr };
}

/** A draft whose uploads wait until the test answers them. */
async function openDraft() {
  const answers: ((url: string) => void)[] = [];
  const draft = createDraft(createUserStorage('sari', new AbortController().signal), {
    uploadPhoto: () => new Promise((resolve) => answers.push((url) => resolve({ url }))),
  });
  await draft.state.restored;
  const settle = () => new Promise<void>((resolve) => setImmediate(resolve));
  async function finishUpload(url: string) {
    await settle();
    answers.shift()!(url);
    await settle();
  }
  return { draft, finishUpload };
}

test('a changed quantity keeps its place, and zero removes the line', async () => {
  const { draft } = await openDraft();
  [
    line('cement', 1),
    line('sand', 2),
    line('brick', 3),
    line('cement', 4),
    line('sand', 0),
    line('tile', 0),
  ].forEach(draft.setMaterial);
  expect(draft.state.getState().materials).toEqual([line('cement', 4), line('brick', 3)]);
});

test('a full order refuses another material, but its quantities can still change', async () => {
  const { draft } = await openDraft();
  draft.update({
    materials: Array.from({ length: limits.materialLines }, (_, index) => line(`m${index}`, 1)),
  });
  expect(draft.setMaterial(line('one more', 1))).toBe(false);
  expect(draft.setMaterial(line('m0', 5))).toBe(true);
  expect(draft.state.getState().materials).toHaveLength(limits.materialLines);
});

test('photos join the draft in the order picked', async () => {
  const { draft, finishUpload } = await openDraft();
  draft.uploads.add([photo, photo]);
  await finishUpload('/photos/1');
  await finishUpload('/photos/2');
  expect(draft.state.getState().photoUrls).toEqual(['/photos/1', '/photos/2']);
  expect(draft.uploads.state.getState().pending).toEqual([]);
});

test('a photo that arrives after its draft was discarded stays out of the next one', async () => {
  const { draft, finishUpload } = await openDraft();
  const discardedId = draft.state.getState().id;
  draft.uploads.add([photo]);
  await Promise.resolve();
  draft.clear();
  await finishUpload('/photos/late');
  expect(draft.state.getState().photoUrls).toEqual([]);
  expect(draft.state.getState().id).not.toBe(discardedId);
});

describe('a draft with a trade, materials and a package', () => {
  const draft: Draft = {
    ...emptyDraft(),
    trade: mason,
    workerCount: 2,
    days: 3,
    materials: [line('cement', 10), line('sand', 1)],
    premiumPackage: warranty,
  };

  test('lists each price that changed, even when the total comes out the same', () => {
    const changes = priceChanges(draft, {
      tradeId: mason.id,
      trade: { ...mason, dayRateIdr: 160_000 },
      materials: [line('cement', 10, 64_000), line('sand', 1)],
      premiumPackageId: warranty.id,
      premiumPackage: warranty,
      premiumIdr: 300_000,
    });
    expect(changes).toMatchObject([
      { id: 'mason', wasIdr: 150_000, priceIdr: 160_000 },
      { id: 'cement', wasIdr: 65_000, priceIdr: 64_000 },
      { id: 'warranty', wasIdr: 350_000, priceIdr: 300_000 },
    ]);
  });

  test('lists a new unit or new terms at the same price', () => {
    const changes = priceChanges(draft, {
      tradeId: mason.id,
      trade: mason,
      materials: [line('cement', 10), { ...line('sand', 1), unit: 'kg' }],
      premiumPackageId: warranty.id,
      premiumPackage: { ...warranty, description: '30 hari' },
      premiumIdr: warranty.priceIdr,
    });
    expect(changes).toMatchObject([
      { id: 'sand', hasNewTerms: true },
      { id: 'warranty', hasNewTerms: true },
    ]);
  });

  test('loses only what was withdrawn', () => {
    expect(subtotalOf(withoutItems(draft, ['sand', 'warranty']))).toBe(1_550_000);
  });
});

test('a draft stops being its plan once it has another trade', async () => {
  const { draft } = await openDraft();
  draft.update({ trade: mason, planId: 'plan' });
  draft.chooseTrade({ ...mason, dayRateIdr: 160_000 });
  expect(draft.state.getState().planId).toBe('plan');
  draft.chooseTrade({ ...mason, id: 'painter' });
  expect(draft.state.getState().planId).toBeNull();
});
