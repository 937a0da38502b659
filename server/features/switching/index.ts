/** Switches several catalogue entries on or off in one transaction, each by its own kind's rules. */
import { roles, type EndpointName, type SwitchableKind, type SwitchOutcome } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';

const updates = {
  trades: 'updateTrade',
  materials: 'updateMaterial',
  packages: 'updatePackage',
  workers: 'updateWorker',
  commonJobs: 'updateCommonJob',
} as const satisfies Record<SwitchableKind, EndpointName>;

export function switchingHandlers(
  services: Services,
  handlersIn: (tx: Tx) => Handlers<(typeof updates)[SwitchableKind]>,
): Handlers<'switchEntries'> {
  return {
    switchEntries: ({ body: { kind, ids, active }, ...call }) =>
      transactAs(services, call.user, async (tx) => {
        // Each event has every open app fetch the catalogue again, so there is one for them all.
        tx.emit({ roles }, 'catalogue:changed', {});
        const update = handlersIn({ ...tx, emit: () => undefined })[updates[kind]];

        const refused: SwitchOutcome['refused'] = [];
        for (const id of ids.toSorted()) {
          try {
            await update({ ...call, params: { id }, body: { active } });
          } catch (error) {
            // An entry is refused before anything of it is written.
            if (!(error instanceof Refusal)) throw error;
            refused.push({ id, code: error.body.code });
          }
        }
        return { refused };
      }),
  };
}
