import type { ChangeEffect } from '#contract';

import type { Format } from '../../utils/format';
import type { Translate } from '../../utils/i18n';

/** Its trade, and whether the change adds or drops it. */
export function changedJobName(
  { before, after }: ChangeEffect['jobs'][number],
  t: Translate,
  format: Format,
): string {
  const job = after ?? before;
  const name = job ? format.name(job.trade) : '';
  return before && after ? name : t(`booking.change.${after ? 'added' : 'dropped'}`, { name });
}

/** What is the same before and after is said once. */
export function fromTo(...states: string[]): string {
  return [...new Set(states)].join(' → ');
}
