import { useState } from 'react';

import type { ResponseOf } from '#contract';

import { hasCode } from '../../../store/api/ApiError';
import { useRequestCode, type CodeRequest } from '../../../store/queries/signIn';

type SentCode = ResponseOf<'requestCode'>;

export interface CodeRequests {
  isSending: boolean;
  /** A failure other than having to wait. */
  error: unknown;
  /** The latest code that went out, if it went to this number. */
  sentTo(phone: string): SentCode | undefined;
  /** When the server will send to this number again. */
  allowedAt(phone: string): number;
  send(request: CodeRequest, onSent?: () => void): void;
}

export function useCodeRequests(): CodeRequests {
  const request = useRequestCode();
  const [sent, setSent] = useState<{ phone: string; code?: SentCode }>({ phone: '' });
  const [wait, setWait] = useState({ phone: '', untilMs: 0 });

  function send({ phone, channel }: CodeRequest, onSent?: () => void): void {
    const waitFor = (seconds = 0): void =>
      setWait({ phone, untilMs: Date.now() + seconds * 1_000 });
    request.mutate(
      { phone, channel },
      {
        onSuccess(code) {
          waitFor(code.retryAfterSeconds);
          setSent({ phone, code });
          onSent?.();
        },
        onError: ({ retryAfterSeconds }) => waitFor(retryAfterSeconds),
      },
    );
  }

  return {
    isSending: request.isPending,
    error: hasCode(request.error, 'RATE_LIMITED') ? null : request.error,
    sentTo: (phone) => (sent.phone === phone ? sent.code : undefined),
    allowedAt: (phone) => (wait.phone === phone ? wait.untilMs : 0),
    send,
  };
}
