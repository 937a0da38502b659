import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { PhotoPicker, type PickedPhoto } from '../../../components/ui';
import { usePhotoUploads } from '../../../store/queries/photoUploads';
import { photoLink } from '../../../utils/device/photoLink';
import { useT } from '../../../utils/i18n';

/** The value while a photo is on its way. It is no link, so the form cannot be saved with it. */
const notArrived = '';

interface Props {
  value: string | null | undefined;
  onChange: (photoUrl: string | null) => void;
  isRefused: boolean;
}

export function MaterialPhotoField({ value, onChange, isRefused }: Props): ReactElement {
  const t = useT();
  const uploads = usePhotoUploads();
  const [picked] = uploads.photos;
  const pickedUrl = picked && (picked.url ?? notArrived);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (pickedUrl !== undefined) report(pickedUrl);
  }, [pickedUrl]);

  const stored: PickedPhoto[] = value ? [{ id: value, status: 'done', ...photoLink(value) }] : [];
  const isWaiting = isRefused && picked?.status === 'uploading';
  return (
    <PhotoPicker
      optional
      max={1}
      label={t('catalogue.materials.photo')}
      hint={t('catalogue.materials.photoHint')}
      error={isWaiting ? t('catalogue.materials.photoOnItsWay') : undefined}
      photos={picked ? [picked] : stored}
      onAdd={uploads.onAdd}
      onRetry={uploads.onRetry}
      onRemove={(id) => {
        uploads.onRemove(id);
        onChange(null);
      }}
    />
  );
}
