import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';

/**
 * Runs a mutation that resolves with false when the share sheet is cancelled. A snackbar reports
 * the result, also after the screen has closed, and offers a retry after a failure.
 */
export function useShareAction<Variables>(
  { mutateAsync, isPending }: UseMutationResult<boolean, Error, Variables>,
  messages: { success: string; failure: string },
) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  function handleSuccess(isShared: boolean) {
    if (isShared) {
      showSnackbar({ message: messages.success });
    }
  }

  function shareFile(variables: Variables) {
    const action = { label: t('tryAgain'), onPress: () => shareFile(variables) };
    mutateAsync(variables).then(handleSuccess, () =>
      showSnackbar({ message: messages.failure, action }),
    );
  }

  return { shareFile, isSharing: isPending };
}
