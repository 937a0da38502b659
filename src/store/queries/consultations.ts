import { useEffect } from 'react';

import type { Consultation, InputOf } from '#contract';

import { consultationKey, findListed } from '../chat/cachedConsultations';
import type { Session } from '../session/openSession';
import { useSession } from '../session/useSession';
import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

type ConsultationAction = { id: string } & InputOf<'actOnConsultation', 'body'>;

/** The user's own, with the latest activity first. Whatever is listed opens offline too. */
export function useConsultations(): PagedQuery<Consultation> {
  const { chats } = useSession();
  const list = usePagedQuery('listConsultations', { query: { scope: 'mine' } });
  const { data, dataUpdatedAt } = list;
  useEffect(() => chats.keepForOffline(data ?? []), [chats, data, dataUpdatedAt]);
  return list;
}

export function useQueue(): PagedQuery<Consultation> {
  return usePagedQuery('listConsultations', { query: { scope: 'queue' } });
}

export function useConsultation(id: string): Query<Consultation> {
  const { client } = useSession().queries;
  return useApiQuery(
    'getConsultation',
    { params: { id } },
    { initialData: () => findListed(client, id), initialDataUpdatedAt: 0 },
  );
}

function remember({ queries }: Session, consultation: Consultation): Consultation {
  queries.show(consultationKey(consultation.id), () => consultation);
  return consultation;
}

export function useCreateConsultation(): Command<
  InputOf<'createConsultation', 'body'>,
  Consultation
> {
  return useCommand(async (session, body) =>
    remember(session, await session.api.createConsultation({ body })),
  );
}

export function useConsultationAction(): Command<ConsultationAction, Consultation> {
  return useCommand(async (session, { id, ...body }) =>
    remember(session, await session.api.actOnConsultation({ params: { id }, body })),
  );
}
