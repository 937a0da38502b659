import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { FieldButton } from '../../../components/ui';
import { phoneCustomerOf, type Draft } from '../../../store/draft/draft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import type { AccountCode } from './ReviewNotices';

interface Props {
  draft: Draft;
  priced: BookingDetail | undefined;
  refusal: AccountCode | undefined;
}

/** Whom an operator's order is for. A known number shows the name on file, which catches a typo. */
export function ReviewedCustomer({ draft, priced, refusal }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const customer = phoneCustomerOf(draft);
  const name = priced?.customerName ?? customer?.name ?? '';
  const hints = customer
    ? [format.phone(customer.phone), name !== customer.name && t('draft.phoneIn.known', { name })]
    : [];
  const missing = customer ? undefined : t('issues.REQUIRED');
  return (
    <FieldButton
      label={t('draft.phoneIn.customer')}
      icon="account-outline"
      text={customer && name}
      hint={hints.filter(Boolean).join('\n') || undefined}
      error={refusal ? t(`draft.phoneIn.refused.${refusal}`) : missing}
      onPress={() => navigation.popTo('NewOrder')}
    />
  );
}
