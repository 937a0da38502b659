import type { Api } from '../api/client';
import { createPhotoUploads, type PhotoUploads } from '../draft/photoUploads';
import type { Outbox } from './outbox';

export type PhotosOf = (consultationId: string) => PhotoUploads;

/** Each chat's photos on their way up. They carry on, and are sent, when the chat is left. */
export function createChatPhotos(api: Pick<Api, 'uploadPhoto'>, outbox: Outbox): PhotosOf {
  const byChat = new Map<string, PhotoUploads>();
  return (id) => {
    const uploads =
      byChat.get(id) ?? createPhotoUploads(api, (photoUrl) => outbox.send(id, { photoUrl }));
    byChat.set(id, uploads);
    return uploads;
  };
}
