import { useMemo } from 'react';

import type { CommonJob } from '#contract';

import { useWholeList, type Query } from './useApi';

export type CommonJobsQuery = Pick<Query<CommonJob[]>, 'data' | 'error' | 'refetch'>;

/** Those that can be ordered today. The smallest problems are the commonest, so the cheapest lead. */
export function useCommonJobs(): CommonJobsQuery {
  const { data, error, refetch } = useWholeList('listCommonJobs', {});
  const sorted = useMemo(() => data && [...data].sort((a, b) => a.totalIdr - b.totalIdr), [data]);
  return { data: sorted, error, refetch };
}
