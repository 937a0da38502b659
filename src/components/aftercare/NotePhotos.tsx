import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { photoLink } from '../../utils/device/photoLink';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { PhotoThumb, Row } from '../ui';

interface Props {
  photoUrls: string[];
  sentAt: string;
  /** Shows the first one large. */
  leads?: boolean;
}

export function NotePhotos({ photoUrls, sentAt, leads }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (photoUrls.length === 0) return null;
  return (
    <Row wrap>
      {photoUrls.map((url, index) => {
        const link = photoLink(url);
        const label = t('aftercare.photoOf', {
          number: index + 1,
          sentAt: format.dateTime(sentAt),
        });
        return leads && index === 0 ? (
          <PhotoThumb key={index} uri={link.uri} label={label} style={styles.lead} />
        ) : (
          <PhotoThumb key={index} {...link} label={label} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  lead: { width: '100%', height: 'auto', maxHeight: 320, aspectRatio: 4 / 3 },
});
