import { limits, type NotAPriceList } from '#contract';

import { Refusal } from '../../../basics/refusal';

export function notAPriceList(reason: NotAPriceList['reason']): Refusal {
  return new Refusal('NOT_A_PRICE_LIST', { reason });
}

export function tooManyRows(): Refusal {
  return new Refusal('TOO_MANY_ROWS', { limit: limits.priceListRows });
}

export function tooLargeToOpen(): Refusal {
  return new Refusal('TOO_LARGE', { limit: limits.priceListUnpackedBytes, unpacked: true });
}
