import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type errorMessages from '../i18n/locales/en/errors.json';
import { toRequestError } from '../services/requests/RequestError';

/** Returns a function that gives the user's text for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      // This assignment fails to compile if errors.json lacks a code of the callable contracts.
      const code: keyof typeof errorMessages = toRequestError(error).code;
      // A newer server can return a code that this build does not know.
      return t([code, 'unknown']);
    },
    [t],
  );
}
