import type { Services } from '../../services';
import type { Handlers, SocketHandlers } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';
import { findOwn } from './access';
import { listMessages, markChatRead } from './history';
import { actOnConsultation } from './lifecycle';
import { getPlan, revisePlan, sendPlan, withdrawPlan, type PlanHooks } from './plans';
import { getConsultation, listConsultations } from './reading';
import { sendMessage } from './sending';
import { createConsultation } from './starting';

type ConsultationEndpoint =
  | 'createConsultation'
  | 'listConsultations'
  | 'getConsultation'
  | 'actOnConsultation'
  | 'listMessages'
  | 'markChatRead'
  | 'createPlan'
  | 'getPlan'
  | 'revisePlan'
  | 'withdrawPlan';

export function consultationHandlers(
  services: Services,
  hooks: PlanHooks,
): Handlers<ConsultationEndpoint> {
  return {
    createConsultation: (call) =>
      transactAs(services, call.user, (tx, user) => createConsultation(tx, { ...call, user })),
    listConsultations: (call) => listConsultations(services, call),
    getConsultation: (call) => getConsultation(services, call),
    actOnConsultation: (call) =>
      transactAs(services, call.user, (tx) => actOnConsultation(tx, call)),
    listMessages: (call) => listMessages(services, call),
    markChatRead: (call) => transactAs(services, call.user, (tx) => markChatRead(tx, call)),
    createPlan: ({ user, body }) => transactAs(services, user, (tx) => sendPlan(tx, user, body)),
    getPlan: (call) => getPlan(services, call),
    revisePlan: (call) => transactAs(services, call.user, (tx) => revisePlan(tx, hooks, call)),
    withdrawPlan: (call) => transactAs(services, call.user, (tx) => withdrawPlan(tx, hooks, call)),
  };
}

export function socketHandlers(services: Services): SocketHandlers {
  return {
    // Events go to a chat's parties by user, so there is no room to enter, or to be left in.
    async join({ user, payload: id }) {
      const { lastSeq } = await findOwn(services, user, id);
      return { lastSeq };
    },
    'message:send': ({ user, payload }) => sendMessage(services, user, payload),
  };
}
