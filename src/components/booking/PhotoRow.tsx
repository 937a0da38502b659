import type { ReactElement } from 'react';

import { photoLink } from '../../utils/device/photoLink';
import { useT } from '../../utils/i18n';
import { PhotoThumb, Row } from '../ui';

/** Thumbnails that open at full size. */
export function PhotoRow({ urls }: { urls: readonly string[] }): ReactElement | null {
  const t = useT();
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <PhotoThumb
          key={index}
          {...photoLink(url)}
          size={64}
          label={t('common.photoNumber', { number: index + 1 })}
        />
      ))}
    </Row>
  );
}
