import type { CommonJob } from '#contract';

import { useFormat } from '../../../utils/format';
import { useStartCommonJob, type Starter } from '../book/useStartDraft';

/** Its order is named as she read it. */
export function usePickCommonJob(): Starter<CommonJob> {
  const format = useFormat();
  const { start, question } = useStartCommonJob();
  return {
    start: (job) => start({ ...job, title: format.name(job) }),
    question,
  };
}
