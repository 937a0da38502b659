import { waitFor } from '@testing-library/react-native';

import { limits, type MaterialLine } from '#contract';

import { writeFile } from '../../../e2e/native/support/standIns/disk';
import { keptPhotosOf } from '../../utils/device/keptPhotos';
import { createUserStorage } from '../session/userStorage';
import { createDraft } from './createDraft';
import { emptyDraft, photoUrlsOf, subtotalOf, withoutItems, type Draft } from './draft';
import { emptyJob } from './draftJobs';
import { priceChangesOf } from './prices';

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
const photo = { uri: writeFile('photo'), name: 'photo.jpg', type: 'image/jpeg' };

function line(materialId: string, quantity: number, unitPriceIdr = 65_000): MaterialLine {
  return { materialId, name: materialId, nameEn: null, unit: 'sak', quantity, unitPriceIdr };
}

const kept = keptPhotosOf('sari');

/** A draft whose uploads wait until the test answers them. */
async function openDraft() {
  const answers: ((url: string) => void)[] = [];
  const draft = createDraft(
    createUserStorage('sari', new AbortController().signal),
    {
      uploadPhoto: () => new Promise((resolve) => answers.push((url) => resolve({ url }))),
    },
    kept,
  );
  await draft.restored;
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

test('photos join the draft in the order picked, and their copies go with it', async () => {
  const { draft, finishUpload } = await openDraft();
  draft.photos.add([photo, photo]);
  await finishUpload('/photos/1');
  await finishUpload('/photos/2');
  expect(photoUrlsOf(draft.state.getState())).toEqual(['/photos/1', '/photos/2']);

  const { id } = draft.state.getState().photos[0]!;
  await waitFor(async () => expect(await kept.find(id)).not.toBeNull());
  draft.clear();
  await waitFor(async () => expect(await kept.find(id)).toBeNull());
});

test('a photo that arrives after its draft was discarded stays out of the next one', async () => {
  const { draft, finishUpload } = await openDraft();
  const discardedId = draft.state.getState().id;
  draft.photos.add([photo]);
  await Promise.resolve();
  draft.clear();
  await finishUpload('/photos/late');
  expect(draft.state.getState().photos).toEqual([]);
  expect(draft.state.getState().id).not.toBe(discardedId);
});

describe('a draft with a trade, materials and a package', () => {
  const draft: Draft = {
    ...emptyDraft(),
    jobs: [{ ...emptyJob(mason), workerCount: 2, days: 3 }],
    materials: [line('cement', 10), line('sand', 1)],
    premiumPackage: warranty,
  };

  test('compares a price with the one she chose at, and ignores an older answer', async () => {
    const store = (await openDraft()).draft;
    store.update(draft);
    const changesAfter = (priceIdr: number, at: number) => {
      store.takePrices({ materials: [line('cement', 1, priceIdr)] }, at);
      return priceChangesOf(store.state.getState());
    };
    expect(changesAfter(70_000, 1)).toMatchObject([{ wasIdr: 65_000, priceIdr: 70_000 }]);
    expect(changesAfter(72_000, 3)).toMatchObject([{ wasIdr: 65_000, priceIdr: 72_000 }]);
    expect(changesAfter(70_000, 2)).toMatchObject([{ priceIdr: 72_000 }]);
    expect(changesAfter(65_000, 4)).toEqual([]);
    expect(store.state.getState().materials).toEqual(draft.materials);
  });

  test('loses only what was withdrawn', () => {
    expect(subtotalOf(withoutItems(draft, ['sand', 'warranty']))).toBe(1_550_000);
  });
});
