import type { Services } from '../../services';
import { addressHandlers } from './addresses';
import { customerHandlers } from './customers';
import { profileHandlers } from './profile';
import { signInHandlers } from './signIn';
import { staffHandlers } from './staff';
import type { AccountHooks } from './users';

type AccountHandlers = ReturnType<typeof signInHandlers> &
  ReturnType<typeof profileHandlers> &
  ReturnType<typeof addressHandlers> &
  ReturnType<typeof customerHandlers> &
  ReturnType<typeof staffHandlers>;

export function accountHandlers(services: Services, hooks: AccountHooks): AccountHandlers {
  return {
    ...signInHandlers(services),
    ...profileHandlers(services, hooks),
    ...addressHandlers(services),
    ...customerHandlers(services, hooks),
    ...staffHandlers(services, hooks),
  };
}
