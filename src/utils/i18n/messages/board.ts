import { defineMessages } from '../defineMessages';

export const board = defineMessages({
  en: {},
  id: {},
});
