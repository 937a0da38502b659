/** What a device asks in order to keep its badges and its saved copies true. */
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';

export function syncHandlers(_services: Services): Handlers<never> {
  return {};
}
