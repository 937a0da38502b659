import type { ReactElement } from 'react';

import { bookingInput, hasLinkExpired, limits } from '#contract';

import { PhotoPicker, TextField } from '../../../components/ui';
import {
  useDraft,
  useDraftPhotos,
  useDraftStore,
  type ShownPhoto,
} from '../../../store/draft/useDraft';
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

function hasNoPreview({ file, url }: ShownPhoto): boolean {
  return !file && url !== null && hasLinkExpired(url, Date.now());
}

/** "2, 4", and how many those are. */
function numbersOf(
  photos: ShownPhoto[],
  which: (photo: ShownPhoto) => boolean,
): { numbers: string; count: number } {
  const numbers = photos.flatMap((photo, index) => (which(photo) ? index + 1 : []));
  return { numbers: numbers.join(', '), count: numbers.length };
}

export function PhotosField(): ReactElement {
  const t = useT();
  const store = useDraftStore().photos;
  const photos = useDraftPhotos();
  const missing = numbersOf(photos, ({ status }) => status === 'missing');
  const blank = numbersOf(photos, hasNoPreview);
  return (
    <PhotoPicker
      optional
      label={t('draft.photos')}
      hint={
        blank.count > 0
          ? t('draft.photosBlank', blank)
          : t('draft.photosHint', { limit: limits.photos })
      }
      error={missing.count > 0 ? t('draft.photosMissing', missing) : undefined}
      max={limits.photos}
      photos={photos}
      onAdd={store.add}
      onRetry={store.retry}
      onRemove={store.remove}
    />
  );
}
