import type { Services } from '../../services';

/** The fixed code, if this is the review number. Strangers know it, so it never opens a staff account. */
export async function reviewCodeOf(
  { db, reviewSignIn }: Services,
  phone: string,
): Promise<string | undefined> {
  if (phone !== reviewSignIn?.phone) return undefined;
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('role', '!=', 'customer')
    .executeTakeFirst();
  return staff ? undefined : reviewSignIn.code;
}

/** The number became a staff member's between asking for the code and typing it. */
export async function isRevokedReviewCode(
  services: Services,
  { phone, code }: { phone: string; code: string },
): Promise<boolean> {
  const { reviewSignIn } = services;
  if (phone !== reviewSignIn?.phone || code !== reviewSignIn.code) return false;
  return (await reviewCodeOf(services, phone)) === undefined;
}
