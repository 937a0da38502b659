import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormDialog, FormField, Notice, useToast } from '../../../components/ui';
import { useChangePhone } from '../../../store/queries/profile';
import { useUser } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { CodeField, codeForm, isCodeRefusal } from './CodeField';
import { useCodeRequests } from './useCodeRequests';
import { usePhoneForm } from './usePhoneForm';

export function ChangePhoneDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const codes = useCodeRequests();
  const change = useChangePhone();
  const [phone, setPhone] = useState<string>();
  const number = usePhoneForm('', codes, setPhone);
  const proof = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  // Her profile has the last word, as it also learns of a change whose answer was lost.
  const isChanged = useUser().phone === change.variables?.phone;
  const finish = useEffectEvent(() => {
    onClose();
    toast(t('profile.phone.done'));
  });
  useEffect(() => {
    if (isChanged) finish();
  }, [isChanged]);

  const dialog = {
    visible: true,
    needsConnection: true,
    title: t('profile.phone.title'),
    dirty: number.formState.isDirty,
    onDismiss: onClose,
  };

  if (phone === undefined) {
    return (
      <FormDialog
        {...dialog}
        message={t('profile.phone.message')}
        submitLabel={t('auth.sendCode')}
        loading={codes.isSending}
        disabled={number.waitText !== undefined}
        error={codes.error}
        notice={number.waitText && <Notice message={number.waitText} />}
        onSubmit={number.sendCode}
      >
        <FormField
          control={number.control}
          name="phone"
          label={t('profile.phone.new')}
          placeholder={t('auth.phoneExample')}
          inputMode="tel"
          autoFocus
        />
        <Button variant="text" label={t('auth.haveCode')} onPress={number.skipSending} />
      </FormDialog>
    );
  }

  const save = proof.handleSubmit(({ code }) => change.mutate({ phone, code }));
  const submit = (): void => void (change.isPending || save());

  return (
    <FormDialog
      {...dialog}
      message={t(codes.sentTo(phone) ? 'auth.codeSentTo' : 'auth.codeFor', {
        phone: format.phone(phone),
      })}
      loading={change.isPending}
      error={isCodeRefusal(change.error) ? undefined : change.error}
      onSubmit={submit}
    >
      <CodeField
        control={proof.control}
        phone={phone}
        codes={codes}
        check={change}
        onSubmit={submit}
      />
      <Button
        variant="text"
        label={t('profile.phone.another')}
        onPress={() => {
          change.reset();
          setPhone(undefined);
        }}
      />
    </FormDialog>
  );
}
