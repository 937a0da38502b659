import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  inLanguage,
  nameKey,
  type Category,
  type City,
  type InputOf,
  type Material,
  type PremiumPackage,
  type Settings,
  type Trade,
} from '#contract';

import { useLanguage } from '../../utils/i18n';
import { useSession } from '../session/useSession';
import { useApiQuery, usePagedQuery, useWholeList, type PagedQuery, type Query } from './useApi';

interface Listed {
  name: string;
  nameEn: string | null;
  position?: number;
}

/**
 * Sorts a whole list as the server sorts a paged one: by position, then by the name shown. The list
 * is then kept once for both languages, and can change language offline.
 */
export function useShownOrder(): <Item extends Listed>(items: Item[]) => Item[] {
  const language = useLanguage();
  return useCallback(
    (items) => {
      const keyOf = ({ name, nameEn }: Listed): string =>
        nameKey(inLanguage(name, nameEn, language));
      return [...items].sort(
        (a, b) => (a.position ?? 0) - (b.position ?? 0) || (keyOf(a) < keyOf(b) ? -1 : 1),
      );
    },
    [language],
  );
}

export function useTrades(): Query<Trade[]> {
  return useWholeList('listTrades', {}, { select: useShownOrder() });
}

export function usePackages(): Query<PremiumPackage[]> {
  return useWholeList('listPackages', {}, { select: useShownOrder() });
}

export function useServedCities(): Query<City[]> {
  return useWholeList('listCities', {});
}

export function useMaterials(filter: InputOf<'listMaterials', 'query'>): PagedQuery<Material> {
  return usePagedQuery('listMaterials', { query: { ...filter, language: useLanguage() } });
}

export function useMaterialsByIds(ids: string[]): Query<Material[]> {
  return useWholeList('listMaterials', { query: { ids: ids.join() } }, { enabled: ids.length > 0 });
}

export function useCategories(): Query<Category[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['listCategoryDetails', {}],
    queryFn: async ({ signal }) => (await api.listCategoryDetails({}, { signal })).items,
    select: useShownOrder(),
  });
}

export function useSettings(): Query<Settings> {
  return useApiQuery('getSettings', {});
}
