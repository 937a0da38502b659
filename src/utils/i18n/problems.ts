import { useCallback } from 'react';
import { readIssue } from '#contract';
import { formatNumber } from '../format/numbers';
import { useLanguage, useT } from './language';
import { errors } from './messages/errors';

function isKnownCode(code: unknown): code is keyof typeof errors.en {
  return typeof code === 'string' && Object.hasOwn(errors.en, code);
}

/** The code of anything thrown. */
export function codeOf(error: unknown): keyof typeof errors.en {
  const code = typeof error === 'object' && error !== null && 'code' in error && error.code;
  return isKnownCode(code) ? code : 'UNKNOWN';
}

/** Gives the sentence for anything thrown, by its `code`. */
export function useErrorText(): (error: unknown) => string {
  const t = useT();
  return useCallback((error) => t(`errors.${codeOf(error)}`), [t]);
}

/** Gives the sentence for a schema's message, such as `TOO_LONG:120`. */
export function useIssueText(): (message: string | undefined) => string | undefined {
  const t = useT();
  const language = useLanguage();
  return useCallback(
    (message) => {
      if (!message) return undefined;
      const { issue, limit = 0 } = readIssue(message);
      return t(`issues.${issue}`, { limit: formatNumber(limit, language) });
    },
    [t, language],
  );
}
