import type { Language } from '#contract';

import type { CodeSender } from '../../../services';
import { postToProvider } from './provider';

interface WhatsAppAccount {
  apiUrl: string;
  accessToken: string;
  phoneNumberId: string;
  /** An approved authentication template with a copy-code button. */
  template: string;
  /** The template's language code for each of the app's languages. */
  templateLanguages: Record<Language, string>;
}

export function whatsAppSender(account: WhatsAppAccount): CodeSender {
  return {
    send(phone, code, language) {
      const parameters = [{ type: 'text', text: code }];
      return postToProvider('WhatsApp', `${account.apiUrl}/${account.phoneNumberId}/messages`, {
        headers: {
          authorization: `Bearer ${account.accessToken}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({
          messaging_product: 'whatsapp',
          to: phone,
          type: 'template',
          template: {
            name: account.template,
            language: { code: account.templateLanguages[language] },
            components: [
              { type: 'body', parameters },
              { type: 'button', sub_type: 'url', index: '0', parameters },
            ],
          },
        }),
      });
    },
  };
}
