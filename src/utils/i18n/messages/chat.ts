import { defineMessages } from '../defineMessages';

export const chat = defineMessages({
  en: {},
  id: {},
});
