import type { Untyped } from '../migration';

export async function upgradeNotifications(_trx: Untyped): Promise<void> {}
