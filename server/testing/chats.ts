import { randomUUID } from 'node:crypto';

import type { Consultation, ErrorBody, InputOf, Message, MessageContent } from '#contract';

import type { SignedInClient, TestServer, TestSocket } from '.';

export interface TestChat {
  id: string;
  customer: SignedInClient;
  consultant: SignedInClient;
}

export async function openConsultation(
  customer: SignedInClient,
  topic = 'New wall',
): Promise<string> {
  return (await customer.call('createConsultation', { body: { topic } })).id;
}

export function actOn(
  client: SignedInClient,
  id: string,
  action: InputOf<'actOnConsultation', 'body'>['action'],
): Promise<Consultation> {
  return client.call('actOnConsultation', { params: { id }, body: { action } });
}

/** A new customer's consultation, claimed by a new consultant. */
export async function claimedChat(server: TestServer): Promise<TestChat> {
  const customer = await server.signIn('customer', { name: 'Sari', language: 'en' });
  const consultant = await server.signIn('consultant', { name: 'Dewi', language: 'id' });
  const id = await openConsultation(customer);
  await actOn(consultant, id, 'claim');
  return { id, customer, consultant };
}

/** Sends one message, and gives what it was acknowledged with. */
export function say(
  socket: TestSocket,
  consultationId: string,
  content: string | (MessageContent & { clientId?: string }),
): Promise<Message | ErrorBody> {
  return socket.call('message:send', {
    clientId: randomUUID(),
    consultationId,
    ...(typeof content === 'string' ? { text: content } : content),
  });
}

/** 2 workers for 3 days at 150,000 and 10 sacks at 65,000, from new catalogue entries. */
export async function samplePlan(
  operator: SignedInClient,
  consultationId: string,
): Promise<InputOf<'createPlan', 'body'>> {
  const trade = await operator.call('createTrade', {
    body: { name: `Mason ${randomUUID()}`, dayRateIdr: 150_000 },
  });
  const cement = await operator.call('createMaterial', {
    body: { name: `Cement ${randomUUID()}`, unit: 'sak', priceIdr: 65_000 },
  });
  const materials = [{ materialId: cement.id, quantity: 10 }];
  return { consultationId, tradeId: trade.id, workerCount: 2, days: 3, materials, notes: 'Wall' };
}
