import type { Untyped } from '../migration';

export async function upgradeUploads(_trx: Untyped): Promise<void> {}
