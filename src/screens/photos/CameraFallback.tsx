import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useForegroundEffect } from '../../context/useForegroundEffect';
import { useExternalApps } from '../shared/useExternalApps';

export interface CameraFallbackProps {
  cause: 'denied' | 'unavailable';
  onOpenLibrary: () => void;
  onReturnFromSettings: () => void;
}

export function CameraFallback({
  cause,
  onOpenLibrary,
  onReturnFromSettings,
}: CameraFallbackProps) {
  const { t } = useTranslation('photos');
  const { openSystemSettings } = useExternalApps();
  const hasOpenedSettingsRef = useRef(false);

  // Closing the permission prompt also foregrounds the app, which must not prompt again.
  useForegroundEffect(() => {
    if (hasOpenedSettingsRef.current) {
      onReturnFromSettings();
    }
  });

  function openSettings() {
    hasOpenedSettingsRef.current = true;
    openSystemSettings('app');
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon="camera-off-outline"
        title={t(`camera.${cause}.title`)}
        message={t(`camera.${cause}.message`)}
      />
      <Button icon="image-outline" label={t('camera.openLibrary')} onPress={onOpenLibrary} />
      <Button variant="outline" label={t('camera.openSettings')} onPress={openSettings} />
    </ScreenScrollView>
  );
}
