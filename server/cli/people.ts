import { fields, limits, parsePhone } from '#contract';

import { openServices, type ServiceOptions } from '../app/openServices';
import { Refusal } from '../basics/refusal';
import { SetupError } from '../basics/setupError';
import { minute } from '../basics/time';
import { accountHooks } from '../features';
import { appointStaff, makeRecoveryCode, recoveryLifetime } from '../features/accounts';
import type { Services } from '../services';

export async function addOperator(
  options: ServiceOptions,
  typedPhone: string,
  typedName: string,
): Promise<void> {
  const phone = readPhone(typedPhone);
  const name = fields.name.safeParse(typedName).data;
  if (!name) throw new SetupError(`NAME must have 1 to ${limits.nameLength} characters.`);

  await run(options, `${phone} is already staff, or a customer with records.`, (services) =>
    appointStaff(services, accountHooks, { phone, name, role: 'operator' }),
  );
  console.log(`${name} is now an operator, and signs in with ${phone}.`);
}

export async function printSignInCode(options: ServiceOptions, typedPhone: string): Promise<void> {
  const phone = readPhone(typedPhone);
  const code = await run(options, `${phone} has no active account.`, (services) =>
    makeRecoveryCode(services, phone),
  );
  console.log(`Sign-in code for ${phone}: ${code.replace(/\d{4}(?!$)/g, '$& ')}`);
  console.log(
    `Enter the number, choose "I have a code", and type it within ${recoveryLifetime / minute} minutes.`,
  );
}

function readPhone(typed: string): string {
  const phone = parsePhone(typed);
  if (phone.ok) return phone.value;
  throw new SetupError('PHONE must be an Indonesian number: +62 or 0, then 9 to 13 digits.');
}

async function run<Result>(
  options: ServiceOptions,
  whenRefused: string,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const opened = await openServices(options);
  try {
    return await work(opened.services);
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(whenRefused) : error;
  } finally {
    await opened.close();
  }
}
