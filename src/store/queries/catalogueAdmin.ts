import {
  limits,
  type City,
  type CommonJob,
  type EndpointName,
  type EntrySwitch,
  type InputOf,
  type Material,
  type PremiumPackage,
  type PriceListImport,
  type SheetChoice,
  type StaffMember,
  type SwitchOutcome,
  type Trade,
  type Worker,
} from '#contract';

import type { LocalFile } from '../../utils/device/files';
import { useLanguage } from '../../utils/i18n';
import type { Api } from '../api/client';
import { useShownOrder } from './catalogue';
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
  commonJobs: { entry: CommonJob; input: InputOf<'createCommonJob', 'body'> };
  workers: { entry: Worker; input: InputOf<'createWorker', 'body'> };
  cities: { entry: City; input: InputOf<'createCity', 'body'> };
  staff: { entry: StaffMember; input: InputOf<'addStaff', 'body'> };
}

export type EntryKind = keyof Kinds;
export type EntryOf<Kind extends EntryKind> = Kinds[Kind]['entry'];
export type EntryInput<Kind extends EntryKind> = Kinds[Kind]['input'];
export type EntryChanges<Kind extends EntryKind> = Partial<EntryInput<Kind>> & { active?: boolean };

/** A new entry has its id from the start, so that sending it again adds no second one. */
export type EntrySave<Kind extends EntryKind> =
  { id: string; input: EntryInput<Kind> } | { id: string; changes: EntryChanges<Kind> };

interface Writes<Kind extends EntryKind> {
  create: (request: { body: EntryInput<Kind> }) => Promise<unknown>;
  update: (request: { params: { id: string }; body: EntryChanges<Kind> }) => Promise<unknown>;
}

const lists = {
  trades: 'listTrades',
  materials: 'listMaterials',
  packages: 'listPackages',
  commonJobs: 'listCommonJobs',
  workers: 'listWorkers',
  cities: 'listCities',
  staff: 'listStaff',
} as const satisfies Record<EntryKind, EndpointName>;

const writes: { [Kind in EntryKind]: (api: Api) => Writes<Kind> } = {
  trades: (api) => ({ create: api.createTrade, update: api.updateTrade }),
  materials: (api) => ({ create: api.createMaterial, update: api.updateMaterial }),
  packages: (api) => ({ create: api.createPackage, update: api.updatePackage }),
  commonJobs: (api) => ({ create: api.createCommonJob, update: api.updateCommonJob }),
  workers: (api) => ({ create: api.createWorker, update: api.updateWorker }),
  cities: (api) => ({ create: api.createCity, update: api.updateCity }),
  staff: (api) => ({ create: api.addStaff, update: api.updateStaff }),
};

const sortedByShownName: EntryKind[] = ['trades', 'materials', 'commonJobs', 'packages'];

/** Active and inactive entries alike. */
export function useEntries<Kind extends EntryKind>(
  kind: Kind,
  q: string | undefined,
  options?: { enabled: boolean },
): PagedQuery<EntryOf<Kind>> {
  const language = useLanguage();
  const query = {
    q,
    ...(kind !== 'staff' && { includeInactive: true }),
    ...(sortedByShownName.includes(kind) && { language }),
  };
  return usePagedQuery<(typeof lists)[EntryKind]>(lists[kind], { query }, options);
}

/** With the inactive ones, to which workers may still belong. */
export function useAllTrades(): Query<Trade[]> {
  return useWholeList(
    'listTrades',
    { query: { includeInactive: true } },
    { select: useShownOrder() },
  );
}

export function useArrangeTrades(): Command<string[]> {
  return useCommand(({ api }, ids) => api.arrangeTrades({ body: { ids } }));
}

export function useSwitchEntries(): Command<EntrySwitch, SwitchOutcome> {
  return useCommand(({ api }, body) => api.switchEntries({ body }));
}

export function useUpdateCategory(): Command<InputOf<'updateCategory', 'body'>> {
  return useCommand(({ api }, body) => api.updateCategory({ body }));
}

export function useSaveEntry<Kind extends EntryKind>(kind: Kind): Command<EntrySave<Kind>> {
  return useCommand(({ api }, save) => {
    const { create, update } = writes[kind](api);
    return 'input' in save
      ? create({ body: { ...save.input, id: save.id } })
      : update({ params: { id: save.id }, body: save.changes });
  });
}

export function fieldsOf<Kind extends EntryKind>(save: EntrySave<Kind>): Record<string, unknown> {
  return 'input' in save ? save.input : save.changes;
}

/** Whether a save that got no answer arrived all the same. `name` is the entry's name before it. */
export function useArrivedUnanswered<Kind extends EntryKind>(
  kind: Kind,
  { error, variables: save }: Command<EntrySave<Kind>>,
  name = '',
): boolean {
  const sent = error?.isOutage && save ? fieldsOf(save) : undefined;
  const q = String(sent?.name ?? name).slice(0, limits.nameLength);
  const { data } = useEntries(kind, q, { enabled: sent !== undefined });
  const stored: Record<string, unknown> | undefined = data?.find(({ id }) => id === save?.id);
  if (!sent || !stored) return false;
  return holds(stored, sent);
}

/** An answer may say more than was sent, as a common job's lines do with their prices. */
function holds(stored: unknown, sent: unknown): boolean {
  if (!(sent instanceof Object && stored instanceof Object)) return stored === sent;
  if (Array.isArray(sent) && sent.length !== Reflect.get(stored, 'length')) return false;
  return Object.entries(sent).every(([key, value]) => holds(Reflect.get(stored, key), value));
}

export interface PriceListFile {
  file: LocalFile;
  sheets: SheetChoice[];
}

export function useImportPriceList({
  apply,
}: {
  apply: boolean;
}): Command<PriceListFile, PriceListImport> {
  return useCommand(({ api }, { file, sheets }) =>
    api.importPriceList({ file, body: { sheets: JSON.stringify(sheets) }, query: { apply } }),
  );
}
