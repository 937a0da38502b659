import type { EntrySwitch, SwitchOutcome } from '#contract';

import { useCommand, type Command } from './useApi';

export function useSwitchEntries(): Command<EntrySwitch, SwitchOutcome> {
  return useCommand(({ api }, body) => api.switchEntries({ body }));
}
