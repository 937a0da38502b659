import type { Message, Plan } from '#contract';

import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { flatFieldsOf } from '../catalogue';
import { photoLink } from '../uploads';
import type { PlanRow } from './planReading';

export function presentPlan({ firstId: _firstId, ...row }: PlanRow): Plan {
  return { ...row, ...flatFieldsOf(row), createdAt: toInstant(row.createdAt) };
}

export function presentMessage(
  services: Services,
  { photoId, sentAt, ...row }: Row<'messages'>,
  plan: Plan | null,
): Message {
  const photoUrl = photoId && photoLink(services, photoId);
  return { ...row, photoUrl, plan, sentAt: toInstant(sentAt) };
}
