import type { Language } from '#contract';

import { second } from '../../../basics/time';
import type { CodeSender } from '../../../services';
import { codeLifetime } from '../codes';
import { postToProvider } from './provider';

interface TwilioAccount {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** A number, a registered sender name, or a Messaging Service's SID. */
  from: string;
}

// Telkomsel delivers a code only when its text names the brand.
const texts: Record<Language, (code: string) => string> = {
  id: (code) => `${code} adalah kode masuk Renovasi Anda. Jangan berikan kepada siapa pun.`,
  en: (code) => `${code} is your Renovasi sign-in code. Do not share it with anyone.`,
};

export function twilioSender({ apiUrl, accountSid, authToken, from }: TwilioAccount): CodeSender {
  const sender = /^MG[0-9a-f]{32}$/i.test(from) ? 'MessagingServiceSid' : 'From';
  return {
    send: (phone, code, language) =>
      postToProvider('Twilio', `${apiUrl}/Accounts/${accountSid}/Messages.json`, {
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({
          To: phone,
          [sender]: from,
          Body: texts[language](code),
          ValidityPeriod: String(codeLifetime / second),
        }),
      }),
  };
}
