import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useBackButton } from '../../components/platform/useBackButton';
import { ActionBar, Screen } from '../../components/ui';
import { useSignIn } from '../../store/queries/signIn';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { CodeField, codeForm, isCodeRefusal } from '../shared/account/CodeField';
import type { CodeRequests } from '../shared/account/useCodeRequests';
import { Heading } from './Heading';

interface Props {
  phone: string;
  codes: CodeRequests;
  onBack: () => void;
}

export function CodeStep({ phone, codes, onBack }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const signIn = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  useBackButton(onBack);
  const failure = isCodeRefusal(signIn.error) ? null : signIn.error;

  function submit(): void {
    // A code works once, so a second Enter must not race the first.
    if (!signIn.isPending) void handleSubmit(({ code }) => signIn.mutate({ phone, code }))();
  }

  return (
    <Screen
      title={t('auth.signIn')}
      onBack={onBack}
      footer={
        <ActionBar
          label={t(failure ? 'common.retry' : 'auth.signIn')}
          loading={signIn.isPending}
          error={failure}
          onPress={submit}
        />
      }
    >
      <Heading
        title={t('auth.codeTitle')}
        message={t(codes.sentTo(phone) ? 'auth.codeSentTo' : 'auth.codeFor', {
          phone: format.phone(phone),
        })}
      />
      <CodeField control={control} phone={phone} codes={codes} check={signIn} onSubmit={submit} />
    </Screen>
  );
}
