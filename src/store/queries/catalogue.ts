import { useQuery } from '@tanstack/react-query';

import type { City, InputOf, Material, PremiumPackage, Settings, Trade } from '#contract';

import { useSession } from '../session/useSession';
import { useApiQuery, usePagedQuery, useWholeList, type PagedQuery, type Query } from './useApi';

export function useTrades(): Query<Trade[]> {
  return useWholeList('listTrades', {});
}

export function usePackages(): Query<PremiumPackage[]> {
  return useWholeList('listPackages', {});
}

export function useServedCities(): Query<City[]> {
  return useWholeList('listCities', {});
}

export function useMaterials(filter: InputOf<'listMaterials', 'query'>): PagedQuery<Material> {
  return usePagedQuery('listMaterials', { query: filter });
}

export function useCategories(): Query<string[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['listCategories', {}],
    queryFn: async ({ signal }) => (await api.listCategories({}, { signal })).items,
  });
}

export function useSettings(): Query<Settings> {
  return useApiQuery('getSettings', {});
}
