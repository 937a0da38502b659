import type { ReactElement } from 'react';

import type { Role } from '#contract';

import { ConsultantNavigator } from './ConsultantNavigator';
import { CustomerNavigator } from './CustomerNavigator';
import { OperatorNavigator } from './OperatorNavigator';

/** Metro's inline requires leave the other roles' code unevaluated. */
export function RoleNavigator({ role }: { role: Role }): ReactElement {
  if (role === 'customer') return <CustomerNavigator />;
  return role === 'consultant' ? <ConsultantNavigator /> : <OperatorNavigator />;
}
