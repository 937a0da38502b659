import { defineMessages } from '../defineMessages';

export const business = defineMessages({
  en: {},
  id: {},
});
