import type { DaysWorked, InputOf, WorkerRecord } from '#contract';

import { useApiQuery, type Query } from './useApi';

export function useWorker(id: string): Query<WorkerRecord> {
  return useApiQuery('getWorker', { params: { id } });
}

export function useDaysWorked(query: InputOf<'getDaysWorked', 'query'>): Query<DaysWorked> {
  return useApiQuery('getDaysWorked', { query });
}
