import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { codeRequest, parsePhone } from '#contract';

import { useT } from '../../../utils/i18n';
import type { CodeRequests } from './useCodeRequests';
import { formatCountdown, useCountdown } from './useCountdown';

const phoneForm = codeRequest.pick({ phone: true });

interface PhoneForm extends UseFormReturn<{ phone: string }> {
  /** Says how long it is until the typed number can be sent a code, if it must wait. */
  waitText: string | undefined;
  sendCode: () => void;
  /** Goes on with a code that was sent earlier. */
  skipSending: () => void;
}

/** The number to which a code is to go. */
export function usePhoneForm(
  initialPhone: string,
  codes: CodeRequests,
  onContinue: (phone: string) => void,
): PhoneForm {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone: initialPhone },
  });
  const typed = parsePhone(useWatch({ control: form.control, name: 'phone' }));
  const secondsLeft = useCountdown(codes.allowedAt(typed.ok ? typed.value : ''));
  const send = form.handleSubmit(({ phone }) => codes.send({ phone }, () => onContinue(phone)));
  const skip = form.handleSubmit(({ phone }) => onContinue(phone));
  return {
    ...form,
    waitText:
      secondsLeft > 0 ? t('auth.waitToSend', { time: formatCountdown(secondsLeft) }) : undefined,
    sendCode: () => void send(),
    skipSending: () => void skip(),
  };
}
