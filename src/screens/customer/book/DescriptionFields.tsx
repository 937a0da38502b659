import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { bookingInput, limits } from '#contract';

import { PhotoPicker, TextField, type PickedPhoto } from '../../../components/ui';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { photoLink } from '../../../utils/device/photoLink';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';

/** The schema's message for a description that cannot be sent. */
export function descriptionIssue({ description }: { description: string }): string | undefined {
  return bookingInput.shape.description.safeParse(description).error?.issues[0]?.message;
}

export function DescriptionField(): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const draft = useDraftStore();
  const description = useDraft((current) => current.description);
  return (
    <TextField
      multiline
      optional
      label={t('draft.description')}
      placeholder={t('draft.descriptionExample')}
      hint={t('draft.characters', {
        used: format.quantity(description.length),
        limit: format.quantity(limits.descriptionLength),
      })}
      error={issueText(descriptionIssue({ description }))}
      value={description}
      onChangeText={(typed) => draft.update({ description: typed })}
    />
  );
}

export function PhotosField(): ReactElement {
  const t = useT();
  const draft = useDraftStore();
  const { uploads } = draft;
  const photoUrls = useDraft((current) => current.photoUrls);
  const { pending } = useStore(uploads.state);
  const photos = [
    ...photoUrls.map((url): PickedPhoto => ({ id: url, status: 'done', ...photoLink(url) })),
    ...pending.map(({ file, ...upload }) => ({ ...upload, uri: file.uri })),
  ];
  return (
    <PhotoPicker
      optional
      label={t('draft.photos')}
      hint={t('draft.photosHint', { limit: limits.photos })}
      max={limits.photos}
      photos={photos}
      onAdd={uploads.add}
      onRetry={uploads.retry}
      onRemove={(id) => (photoUrls.includes(id) ? draft.removePhotos([id]) : uploads.remove(id))}
    />
  );
}
