import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { missingSetupSteps } from './checklist';
import { readSettings, updateSettings, type FirmHooks } from './settings';

export { calendarOf, depositRuleOf, readBankAccount, readCalendar, readSettings } from './settings';

export function firmHandlers(
  services: Services,
  hooks: FirmHooks,
): Handlers<'getSettings' | 'updateSettings' | 'getSetupChecklist'> {
  return {
    getSettings: ({ user }) => readSettings(services.db, user),
    updateSettings: ({ user, body }) => updateSettings(services, hooks, user, body),
    getSetupChecklist: async () => ({ missing: await missingSetupSteps(services.db) }),
  };
}
