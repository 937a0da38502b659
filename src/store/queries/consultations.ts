import type { Consultation, InputOf } from '#contract';

import type { Session } from '../session/openSession';
import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

type ConsultationAction = { id: string } & InputOf<'actOnConsultation', 'body'>;

/** The user's own, with the latest activity first. */
export function useConsultations(): PagedQuery<Consultation> {
  return usePagedQuery('listConsultations', { query: { scope: 'mine' } });
}

export function useQueue(): PagedQuery<Consultation> {
  return usePagedQuery('listConsultations', { query: { scope: 'queue' } });
}

/** For a tab's badge. A new message moves its chat to the top, so the first page is enough. */
export function useUnreadMessages(): number {
  return useConsultations().data?.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
}

export function useConsultation(id: string): Query<Consultation> {
  return useApiQuery('getConsultation', { params: { id } });
}

function remember({ queries }: Session, consultation: Consultation): Consultation {
  const key = ['getConsultation', { params: { id: consultation.id } }];
  queries.client.setQueryData(key, consultation);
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
