import { defineMessages } from '../defineMessages';

export const catalogue = defineMessages({
  en: {},
  id: {},
});
