import type { Untyped } from '../migration';

export async function upgradeAccounts(_trx: Untyped): Promise<void> {}
