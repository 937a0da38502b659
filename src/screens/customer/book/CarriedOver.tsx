import type { ReactElement } from 'react';

import { Card, Field, PhotoThumb, Row, Text } from '../../../components/ui';
import { useChatActions } from '../../../store/chat/useChat';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { photoLink } from '../../../utils/device/photoLink';
import { useT } from '../../../utils/i18n';

/** Gives the function that sends the draft's description and photos to a new consultation. */
export function useCarryOver(consultationId: string): () => void {
  const draft = useDraftStore();
  const { send } = useChatActions(consultationId);
  return () => {
    const { description, photoUrls } = draft.state.getState();
    if (description.trim()) send({ text: description });
    photoUrls.forEach((photoUrl) => send({ photoUrl }));
  };
}

/** What she already gave on Book Job, shown so that she knows not to give it again. */
export function CarriedOver(): ReactElement | null {
  const t = useT();
  const text = useDraft(({ description }) => description.trim());
  const photos = useDraft(({ photoUrls }) => photoUrls);
  if (text === '' && photos.length === 0) return null;
  return (
    <Field label={t('chat.new.carried')}>
      <Card>
        {text !== '' && <Text>{text}</Text>}
        {photos.length > 0 && (
          <Row wrap>
            {photos.map((url, index) => (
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
