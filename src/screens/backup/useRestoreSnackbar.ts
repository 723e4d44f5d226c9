import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import type { RestoreResult } from '../../hooks/backup';
import { createFormatter, i18n, resolveLanguage } from '../../i18n';

/** Returns a function that confirms a restore in its language, which the app has yet to apply. */
export function useRestoreSnackbar(): (result: RestoreResult) => void {
  const { getDeviceLocale } = useDependencies();
  const { showSnackbar, dismissSnackbar } = useSnackbar();

  return ({ eventCount, languageSetting, isReminderSwitchedOff }) => {
    const deviceLocale = getDeviceLocale();
    const language = resolveLanguage(languageSetting, deviceLocale);
    const t = i18n.getFixedT(language, ['backup', 'common']);
    const formattedCount = createFormatter(language, deviceLocale).formatNumber(eventCount);
    const message = t('restored', { count: eventCount, formattedCount });
    if (isReminderSwitchedOff) {
      // A snackbar with an action has a longer timeout.
      const action = { label: t('common:close'), onPress: dismissSnackbar };
      showSnackbar({ message: `${message}\n${t('reminderSwitchedOff')}`, action });
    } else {
      showSnackbar({ message });
    }
  };
}
