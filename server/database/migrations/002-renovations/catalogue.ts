import type { Untyped } from '../migration';

export async function upgradeCatalogue(_trx: Untyped): Promise<void> {}
