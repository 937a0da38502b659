import type { Translate } from '../../utils/i18n';

export function customerOf(
  { customerName }: { customerName: string | null },
  t: Translate,
): string {
  return customerName ?? t('board.deletedCustomer');
}
