import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  en: {},
  id: {},
});
