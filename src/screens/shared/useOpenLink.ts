import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';

/** Returns a function that opens `url` in the browser, and reports a failure in a snackbar. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('route');
  const { linkOpener } = useDependencies();
  const { showSnackbar } = useSnackbar();
  return url => {
    linkOpener.openUrl(url).catch(() => showSnackbar({ message: t('attribution.openFailure') }));
  };
}
