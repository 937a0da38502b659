import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { profileChanges } from '#contract';

import { useUpdateProfile } from '../../store/queries/profile';
import { useUser } from '../../store/session/useSession';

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
  return {
    control,
    submit: () => void handleSubmit((values) => update.mutate(values, { onSuccess: onSaved }))(),
    isDirty: formState.isDirty,
    isSaving: update.isPending,
    error: update.error,
  };
}
