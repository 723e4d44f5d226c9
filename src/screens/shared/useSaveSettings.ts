import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { Settings } from '../../domain/settings/settings';
import { useUpdateSettings } from '../../hooks/settings';

/** Returns a function that stores `changes`, and reports a failure in a snackbar. */
export function useSaveSettings(): (changes: Partial<Settings>, onSuccess?: () => void) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { mutateAsync } = useUpdateSettings();

  return (changes, onSuccess) => {
    mutateAsync(changes).then(onSuccess, () => showSnackbar({ message: t('error.save') }));
  };
}
