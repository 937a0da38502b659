import { phoneCustomer } from '#contract';

import { blankPhoneIn, withPhoneIn } from '../../../store/draft/draft';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useHolderOf } from '../../../store/queries/callers';
import { useSettled } from '../../shared/useSearch';

export interface Caller {
  phone: string;
  name: string;
  /** The name is the one on file, which an order does not change. */
  isKnown: boolean;
  /** The schema's messages for what cannot be sent. */
  issues: { phone?: string; name?: string };
  /** What the server would answer at the end, told before a whole order has been taken down. */
  refusal: 'STAFF_NUMBER' | 'CUSTOMER_BLOCKED' | undefined;
  change: (changes: { phone?: string; name?: string }) => void;
}

/** Whom the operator's draft is for. */
export function useCaller(): Caller {
  const store = useDraftStore();
  const typed = useDraft(({ phoneIn }) => phoneIn ?? blankPhoneIn);
  const phone = phoneCustomer.shape.phone.safeParse(typed.phone);
  const hasPaused = useSettled(typed.phone) === typed.phone;
  const { customer, isStaff } = useHolderOf(hasPaused ? phone.data : undefined);
  const name = customer?.name ?? typed.name;
  const blocked = customer?.isBlocked ? 'CUSTOMER_BLOCKED' : undefined;
  return {
    phone: typed.phone,
    name,
    isKnown: Boolean(customer?.name),
    issues: {
      phone: phone.error?.issues[0]?.message,
      name: phoneCustomer.shape.name.safeParse(name).error?.issues[0]?.message,
    },
    refusal: isStaff ? 'STAFF_NUMBER' : blocked,
    change: (changes) => store.change((draft) => withPhoneIn(draft, changes)),
  };
}
