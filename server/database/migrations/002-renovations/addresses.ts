import type { Untyped } from '../migration';

export async function upgradeAddresses(_trx: Untyped): Promise<void> {}
