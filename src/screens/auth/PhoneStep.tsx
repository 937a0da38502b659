import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { codeRequest, parsePhone } from '#contract';

import { ActionBar, FormField, Notice, Screen } from '../../components/ui';
import { useSignOutReason } from '../../store/queries/signIn';
import { useT } from '../../utils/i18n';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { DemoAccounts } from './DemoAccounts';
import { Heading } from './Heading';
import type { CodeRequests } from './useCodeRequests';
import { formatCountdown, useCountdown } from './useCountdown';
import { Welcome } from './Welcome';

interface Props {
  initialPhone: string;
  codes: CodeRequests;
  onContinue: (phone: string) => void;
}

export function PhoneStep({ initialPhone, codes, onContinue }: Props): ReactElement {
  const t = useT();
  const reason = useSignOutReason();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { phone: initialPhone },
  });
  const typed = parsePhone(useWatch({ control, name: 'phone' }));
  const phone = typed.ok ? typed.value : '';
  const secondsLeft = useCountdown(codes.allowedAt(phone));

  function submit(): void {
    void handleSubmit((values) => codes.send(values.phone, () => onContinue(values.phone)))();
  }

  return (
    <Screen
      footer={
        <ActionBar
          label={t(codes.error ? 'common.retry' : 'auth.sendCode')}
          loading={codes.isSending}
          error={codes.error}
          disabledReason={
            secondsLeft > 0
              ? t('auth.waitToSend', { time: formatCountdown(secondsLeft) })
              : undefined
          }
          // The code that caused the wait is still good.
          secondary={
            secondsLeft > 0
              ? { label: t('auth.haveCode'), onPress: () => onContinue(phone) }
              : undefined
          }
          onPress={submit}
        />
      }
    >
      <Welcome />
      <Heading title={t('auth.tagline')} message={t('auth.intro')} />
      {(reason === 'expired' || reason === 'deleted') && (
        <Notice message={t(`auth.signedOut.${reason}`)} />
      )}
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        placeholder={t('auth.phoneExample')}
        inputMode="tel"
        autoComplete="tel"
        onSubmit={submit}
      />
      <DemoAccounts
        onChoose={(demoPhone) => {
          setValue('phone', demoPhone);
          submit();
        }}
      />
      <LanguageSwitch />
    </Screen>
  );
}
