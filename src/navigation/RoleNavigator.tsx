import type { ReactElement } from 'react';

import type { Role } from '#contract';

import type { LoadSession } from '../store/session/account';
import { openSession } from '../store/session/openSession';
import { ConsultantNavigator } from './ConsultantNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { OperatorNavigator } from './OperatorNavigator';

/** A phone has all its code at hand, so there is nothing to wait for. */
export const loadSession: LoadSession = async () => openSession;

export function Loading(_props: { hasFailed: boolean }): ReactElement | null {
  return null;
}

/** Metro's inline requires leave the other roles' code unevaluated. */
export function RoleNavigator({ role }: { role: Role }): ReactElement {
  if (role === 'customer') return <CustomerNavigator />;
  return role === 'consultant' ? <ConsultantNavigator /> : <OperatorNavigator />;
}
