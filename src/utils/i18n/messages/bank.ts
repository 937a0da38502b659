import { defineMessages } from '../defineMessages';

export const bank = defineMessages({
  en: { bank: 'Bank', holder: 'Account holder', number: 'Account number' },
  id: { bank: 'Bank', holder: 'Atas nama', number: 'Nomor rekening' },
});
