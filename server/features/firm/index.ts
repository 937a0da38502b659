import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { missingSetupSteps } from './checklist';
import { readSettings, updateSettings } from './settings';

export { readBankAccount } from './settings';

export function firmHandlers(
  services: Services,
): Handlers<'getSettings' | 'updateSettings' | 'getSetupChecklist'> {
  return {
    getSettings: ({ user }) => readSettings(services.db, user),
    updateSettings: ({ user, body }) => updateSettings(services, user, body),
    getSetupChecklist: async () => ({ missing: await missingSetupSteps(services.db) }),
  };
}
