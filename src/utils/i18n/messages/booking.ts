import { defineMessages } from '../defineMessages';

export const booking = defineMessages({
  en: {},
  id: {},
});
