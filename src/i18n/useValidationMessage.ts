import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidationCode } from '../domain/validation';

/** Returns a function that translates a form error or a zod issue, whose message is a code. */
export function useValidationMessage() {
  const { t } = useTranslation('validation');
  return useCallback(
    (error: { message?: string } | undefined): string | undefined => {
      if (!error) {
        return undefined;
      }
      const { message = '' } = error;
      return t(isValidationCode(message) ? message : 'invalid');
    },
    [t],
  );
}
