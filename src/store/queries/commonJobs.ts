import type { CommonJob } from '#contract';

import { useWholeList, type Query } from './useApi';

/** Those that can be ordered today. */
export function useCommonJobs(): Query<CommonJob[]> {
  return useWholeList('listCommonJobs', {});
}
