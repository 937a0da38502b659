import { useState, type ReactElement, type ReactNode } from 'react';

import { limits, problemInput, type ProblemInput } from '#contract';

import {
  FormDialog,
  FormField,
  PhotoPicker,
  useRecordForm,
  useToast,
} from '../../../components/ui';
import { usePhotoUploads } from '../../../store/queries/photoUploads';
import type { Command } from '../../../store/queries/useApi';
import { newId } from '../../../utils/device/ids';
import { useT } from '../../../utils/i18n';

const noteForm = problemInput.pick({ text: true });

interface Props {
  title: string;
  message?: string;
  label: string;
  /** The toast once it has gone. */
  sent: string;
  command: Pick<Command, 'isPending' | 'error'>;
  onSend: (note: ProblemInput, then: { onSuccess: () => void }) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Words and photos, under one id however often they are sent. */
export function NoteDialog({
  label,
  sent,
  command,
  onSend,
  onClose,
  children,
  ...dialog
}: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const [id] = useState(newId);
  const { urls, ...picker } = usePhotoUploads();
  const { control, handleSubmit, isEdited } = useRecordForm(noteForm, { text: '' });

  function onSuccess(): void {
    onClose();
    toast(sent);
  }
  const submit = handleSubmit(({ text }) =>
    onSend({ id, text, photoUrls: urls ?? [] }, { onSuccess }),
  );

  return (
    <FormDialog
      {...dialog}
      visible
      needsConnection
      submitLabel={t('aftercare.send')}
      dirty={isEdited || picker.photos.length > 0}
      disabled={urls === null}
      loading={command.isPending}
      error={command.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      {children}
      <FormField control={control} name="text" label={label} multiline />
      <PhotoPicker {...picker} optional label={t('aftercare.photos')} max={limits.photos} />
    </FormDialog>
  );
}
