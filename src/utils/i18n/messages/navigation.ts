import { defineMessages } from '../defineMessages';

export const navigation = defineMessages({
  en: {},
  id: {},
});
