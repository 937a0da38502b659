import { thumbnailUrl } from '#contract';

import { serverUrl } from './serverUrl';

/** Where to load a stored photo from. The server's links are relative to its own address. */
export function photoLink(photoUrl: string): { uri: string; thumbnailUri: string } {
  const uri = `${serverUrl}${photoUrl}`;
  return { uri, thumbnailUri: thumbnailUrl(uri) };
}
