import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import type { MapsLocation } from '../../interfaces/LinkOpener';

export type SystemSettingsPage = 'app' | 'notifications' | 'exactAlarms';

/** Returns functions that open other apps, and report a failure in a snackbar. */
export function useExternalApps() {
  const { t } = useTranslation();
  const { linkOpener, notifier, reportError } = useDependencies();
  const { showSnackbar } = useSnackbar();

  function showFailure(target: 'link' | 'mapsApp' | 'settings', error: unknown) {
    reportError(error);
    showSnackbar({ message: t(`openFailure.${target}`) });
  }

  function openLink(url: string) {
    linkOpener.openUrl(url).catch((error: unknown) => showFailure('link', error));
  }

  function openMapsApp(location: MapsLocation) {
    linkOpener.openMapsApp(location).catch((error: unknown) => showFailure('mapsApp', error));
  }

  function openSystemSettings(page: SystemSettingsPage) {
    const openersByPage = {
      app: () => linkOpener.openAppSettings(),
      notifications: () => notifier.openNotificationSettings(),
      exactAlarms: () => notifier.openExactAlarmSettings(),
    };
    openersByPage[page]().catch((error: unknown) => showFailure('settings', error));
  }

  return { openLink, openMapsApp, openSystemSettings };
}
