import type { Message, Plan } from '#contract';

import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { photoLink } from '../uploads';

export function presentPlan(row: Row<'plans'>): Plan {
  return { ...row, createdAt: toInstant(row.createdAt) };
}

export function presentMessage(
  services: Services,
  { photoId, sentAt, ...row }: Row<'messages'>,
  plan: Plan | null,
): Message {
  const photoUrl = photoId && photoLink(services, photoId);
  return { ...row, photoUrl, plan, sentAt: toInstant(sentAt) };
}
