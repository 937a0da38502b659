import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { profileChanges } from '#contract';

import { FormField } from '../../components/ui';
import { useUpdateProfile } from '../../store/queries/profile';
import { useUser } from '../../store/session/useSession';
import { useT } from '../../utils/i18n';

const nameForm = profileChanges.pick({ name: true }).required();

interface NameForm {
  control: Control<{ name: string }>;
  submit: () => void;
  isDirty: boolean;
  isSaving: boolean;
  error: unknown;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const update = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name: useUser().name ?? '' },
  });
  const save = handleSubmit((values) => update.mutate(values, { onSuccess: onSaved }));
  return {
    control,
    submit() {
      if (!update.isPending) void save();
    },
    isDirty: formState.isDirty,
    isSaving: update.isPending,
    error: update.error,
  };
}

export function NameField({ form }: { form: NameForm }): ReactElement {
  const t = useT();
  return (
    <FormField
      control={form.control}
      name="name"
      label={t('auth.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      onSubmit={form.submit}
    />
  );
}
