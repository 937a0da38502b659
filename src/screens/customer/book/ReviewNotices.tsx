import type { ReactElement } from 'react';

import type { BookingDetail, Place } from '#contract';

import { Notice, Text, type ButtonProps } from '../../../components/ui';
import type { ApiError } from '../../../store/api/ApiError';
import { useOrderKind } from '../../../store/draft/useDraft';
import { useSettings } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useErrorText, useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useOtherApps } from '../../shared/useOtherApps';

/** When she pays, and how much of it before the work. */
export function PaymentTermsNotice({
  priced,
}: {
  priced: BookingDetail | undefined;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const kind = useOrderKind();
  const depositIdr = priced?.money.depositIdr ?? null;
  return (
    <Notice tone="trust" message={t(`draft.${kind}.payLater`)}>
      {priced?.deposit && depositIdr !== null && (
        <Text variant="small" bold testID="deposit">
          {t('draft.review.deposit', {
            percent: priced.deposit.percent,
            deposit: format.rupiah(depositIdr),
            rest: format.rupiah(priced.totalIdr - depositIdr),
          })}
        </Text>
      )}
    </Notice>
  );
}

export function AddressChangedNotice({ address }: { address: Place }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Notice
      tone="warning"
      title={t('draft.review.addressChanged')}
      message={[format.address(address), address.directions].filter(Boolean).join('\n')}
      testID="address-changed"
    />
  );
}

export function DaysChangedNotice({
  startDate,
  endDate,
}: Pick<BookingDetail, 'startDate' | 'endDate'>): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Notice
      tone="warning"
      title={t('draft.review.daysChanged')}
      message={t('draft.review.daysChangedHint', { dates: format.dateRange(startDate, endDate) })}
      testID="days-changed"
    />
  );
}

const accountCodes = [
  'TOO_MANY_UNCONFIRMED',
  'DAILY_LIMIT',
  'CUSTOMER_BLOCKED',
  'STAFF_NUMBER',
] as const;
export type AccountCode = (typeof accountCodes)[number];

/** A refusal of whom the order is for. Nothing in the work is wrong, so no edit of it would help. */
export function accountCodeOf(refusal: ApiError | null): AccountCode | undefined {
  return accountCodes.find((code) => code === refusal?.code);
}

export function AccountRefusalNotice({ refusal }: { refusal: ApiError | null }): ReactElement {
  const t = useT();
  const format = useFormat();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const apps = useOtherApps();
  const phone = useSettings().data?.supportPhone;

  function wayOn(): ButtonProps | undefined {
    if (refusal?.code === 'TOO_MANY_UNCONFIRMED') {
      const onPress = (): void => navigation.popTo('Tabs', { screen: 'Orders' });
      return { label: t('draft.review.seeOrders'), onPress };
    }
    if (!phone) return undefined;
    const label = t('draft.review.callSupport', { phone: format.phone(phone) });
    return { label, onPress: () => apps.call(phone) };
  }

  return (
    <Notice
      tone="error"
      title={t('draft.review.notSubmitted')}
      message={`${errorText(refusal)} ${t('draft.review.staysSaved')}`}
      action={wayOn()}
      testID="order-refused"
    />
  );
}
