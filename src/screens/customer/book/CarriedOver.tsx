import type { ReactElement } from 'react';

import { Card, Field, PhotoThumb, Row, Text } from '../../../components/ui';
import { useChatActions } from '../../../store/chat/useChat';
import { useDraft, useDraftPhotos, type ShownPhoto } from '../../../store/draft/useDraft';
import { useT } from '../../../utils/i18n';

function useCarried(): { text: string; photos: ShownPhoto[] } {
  return {
    text: useDraft(({ description }) => description.trim()),
    photos: useDraftPhotos().filter(({ status }) => status !== 'missing'),
  };
}

/** Gives the function that sends the draft's description and photos to a new consultation. */
export function useCarryOver(consultationId: string): () => void {
  const { text, photos } = useCarried();
  const { send, sendPhotos } = useChatActions(consultationId);
  return () => {
    if (text) send({ text });
    for (const { file, url } of photos) {
      // The copy comes first, since the server may have dropped an old draft's upload.
      if (file) sendPhotos([file]);
      else if (url) send({ photoUrl: url });
    }
  };
}

/** What she already gave on Book Job, shown so that she knows not to give it again. */
export function CarriedOver(): ReactElement | null {
  const t = useT();
  const { text, photos } = useCarried();
  if (text === '' && photos.length === 0) return null;
  return (
    <Field label={t('chat.new.carried')}>
      <Card>
        {text !== '' && <Text>{text}</Text>}
        {photos.length > 0 && (
          <Row wrap>
            {photos.map(({ id, uri, thumbnailUri }, index) => (
              <PhotoThumb
                key={id}
                uri={uri}
                thumbnailUri={thumbnailUri}
                label={t('common.photoNumber', { number: index + 1 })}
              />
            ))}
          </Row>
        )}
      </Card>
    </Field>
  );
}
