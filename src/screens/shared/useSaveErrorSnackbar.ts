import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';

/** Returns the function that reports a failed save which has no form to show it. */
export function useSaveErrorSnackbar(): () => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return () => showSnackbar({ message: t('error.save') });
}
