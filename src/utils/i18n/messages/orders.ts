import { defineMessages } from '../defineMessages';

export const orders = defineMessages({
  en: {},
  id: {},
});
