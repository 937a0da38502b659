import { defineMessages } from '../defineMessages';

export const plan = defineMessages({
  en: {},
  id: {},
});
