import type { ReactElement } from 'react';

import { Card, Field, PhotoThumb, Row, Text } from '../../../components/ui';
import type { Draft } from '../../../store/draft/draft';
import { photoLink } from '../../../utils/device/photoLink';
import { useT } from '../../../utils/i18n';

/** What she already gave on Book Job, shown so that she knows not to give it again. */
export function CarriedOver({
  description,
  photoUrls,
}: Pick<Draft, 'description' | 'photoUrls'>): ReactElement | null {
  const t = useT();
  const text = description.trim();
  if (text === '' && photoUrls.length === 0) return null;
  return (
    <Field label={t('chat.new.carried')}>
      <Card>
        {text !== '' && <Text>{text}</Text>}
        {photoUrls.length > 0 && (
          <Row wrap>
            {photoUrls.map((url, index) => (
              <PhotoThumb
                key={url}
                {...photoLink(url)}
                label={t('common.photoNumber', { number: index + 1 })}
              />
            ))}
          </Row>
        )}
      </Card>
    </Field>
  );
}
