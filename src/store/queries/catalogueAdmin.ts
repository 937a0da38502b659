import type {
  City,
  ColumnChoices,
  EndpointName,
  InputOf,
  Material,
  PremiumPackage,
  PriceListImport,
  StaffMember,
  Trade,
  Worker,
} from '#contract';

import type { LocalFile } from '../../utils/device/files';
import type { Api } from '../api/client';
import {
  useCommand,
  usePagedQuery,
  useWholeList,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

/** The records that an operator lists, adds, edits and deactivates. */
interface Kinds {
  trades: { entry: Trade; input: InputOf<'createTrade', 'body'> };
  materials: { entry: Material; input: InputOf<'createMaterial', 'body'> };
  packages: { entry: PremiumPackage; input: InputOf<'createPackage', 'body'> };
  workers: { entry: Worker; input: InputOf<'createWorker', 'body'> };
  cities: { entry: City; input: InputOf<'createCity', 'body'> };
  staff: { entry: StaffMember; input: InputOf<'addStaff', 'body'> };
}

export type EntryKind = keyof Kinds;
export type EntryOf<Kind extends EntryKind> = Kinds[Kind]['entry'];
export type EntryInput<Kind extends EntryKind> = Kinds[Kind]['input'];
export type EntryChanges<Kind extends EntryKind> = Partial<EntryInput<Kind>> & { active?: boolean };

export type EntrySave<Kind extends EntryKind> =
  { input: EntryInput<Kind> } | { id: string; changes: EntryChanges<Kind> };

interface Writes<Kind extends EntryKind> {
  create: (request: { body: EntryInput<Kind> }) => Promise<unknown>;
  update: (request: { params: { id: string }; body: EntryChanges<Kind> }) => Promise<unknown>;
}

const lists = {
  trades: 'listTrades',
  materials: 'listMaterials',
  packages: 'listPackages',
  workers: 'listWorkers',
  cities: 'listCities',
  staff: 'listStaff',
} as const satisfies Record<EntryKind, EndpointName>;

const writes: { [Kind in EntryKind]: (api: Api) => Writes<Kind> } = {
  trades: (api) => ({ create: api.createTrade, update: api.updateTrade }),
  materials: (api) => ({ create: api.createMaterial, update: api.updateMaterial }),
  packages: (api) => ({ create: api.createPackage, update: api.updatePackage }),
  workers: (api) => ({ create: api.createWorker, update: api.updateWorker }),
  cities: (api) => ({ create: api.createCity, update: api.updateCity }),
  staff: (api) => ({ create: api.addStaff, update: api.updateStaff }),
};

/** Active and inactive entries alike. */
export function useEntries<Kind extends EntryKind>(
  kind: Kind,
  q: string | undefined,
): PagedQuery<EntryOf<Kind>> {
  const query = kind === 'staff' ? { q } : { q, includeInactive: true };
  return usePagedQuery<(typeof lists)[EntryKind]>(lists[kind], { query });
}

/** With the inactive ones, to which workers may still belong. */
export function useAllTrades(): Query<Trade[]> {
  return useWholeList('listTrades', { query: { includeInactive: true } });
}

export function useSaveEntry<Kind extends EntryKind>(kind: Kind): Command<EntrySave<Kind>> {
  return useCommand(({ api }, save) => {
    const { create, update } = writes[kind](api);
    return 'id' in save
      ? update({ params: { id: save.id }, body: save.changes })
      : create({ body: save.input });
  });
}

export interface PriceListFile {
  file: LocalFile;
  columns?: ColumnChoices;
}

export function usePreviewPriceList(): Command<PriceListFile, PriceListImport> {
  return useCommand(({ api }, { file, columns }) => api.importPriceList({ file, body: columns }));
}

export function useApplyPriceList(): Command<PriceListFile, PriceListImport> {
  return useCommand(({ api }, { file, columns }) =>
    api.importPriceList({ file, body: columns, query: { apply: true } }),
  );
}
