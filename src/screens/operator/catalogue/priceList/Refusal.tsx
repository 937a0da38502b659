import type { ReactElement } from 'react';

import { limits, type NotAPriceList } from '#contract';

import { Notice } from '../../../../components/ui';
import type { ApiError } from '../../../../store/api/ApiError';
import { useFormat } from '../../../../utils/format';
import { useErrorText, useT } from '../../../../utils/i18n';

export const megabyteLimit = limits.priceListBytes / 1_000_000;

/** Why a file was not read, and what to do about it. */
export function Refusal({
  error,
  onRetry,
}: {
  error: ApiError;
  onRetry: () => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  const details = (error.details ?? {}) as Partial<NotAPriceList> & { unpacked?: boolean };

  function cause(): string {
    switch (error.code) {
      case 'NOT_A_PRICE_LIST':
        return t(`catalogue.priceList.refusal.${details.reason ?? 'UNREADABLE'}`);
      case 'TOO_MANY_ROWS':
        return t('catalogue.priceList.refusal.rows', {
          rows: format.quantity(limits.priceListRows),
        });
      case 'TOO_LARGE':
        return details.unpacked
          ? t('catalogue.priceList.refusal.unpacked')
          : t('catalogue.priceList.refusal.size', { megabytes: megabyteLimit });
      default:
        return errorText(error);
    }
  }

  return (
    <Notice
      tone="error"
      title={t('catalogue.priceList.refusal.title')}
      message={cause()}
      action={error.isOutage ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
