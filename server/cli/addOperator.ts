import { fields, limits, parsePhone } from '#contract';

import { openServices, type ServiceOptions } from '../app/openServices';
import { Refusal } from '../basics/refusal';
import { SetupError } from '../basics/setupError';
import { accountHooks } from '../features';
import { appointStaff } from '../features/accounts';

export async function addOperator(
  options: ServiceOptions,
  typedPhone: string,
  typedName: string,
): Promise<void> {
  const phone = parsePhone(typedPhone);
  if (!phone.ok) {
    throw new SetupError('PHONE must be an Indonesian number: +62 or 0, then 9 to 13 digits.');
  }
  const name = fields.name.safeParse(typedName).data;
  if (!name) throw new SetupError(`NAME must have 1 to ${limits.nameLength} characters.`);

  const opened = await openServices(options);
  try {
    await appointStaff(opened.services, accountHooks, {
      phone: phone.value,
      name,
      role: 'operator',
    });
    console.log(`${name} is now an operator, and signs in with ${phone.value}.`);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new SetupError(`${phone.value} is already staff, or a customer with records.`);
  } finally {
    await opened.close();
  }
}
