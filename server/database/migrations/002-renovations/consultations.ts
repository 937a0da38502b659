import type { Untyped } from '../migration';

export async function upgradeConsultations(_trx: Untyped): Promise<void> {}
