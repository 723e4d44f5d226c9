import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/LoadingState';
import { CameraFallback } from './CameraFallback';
import { CaptureReview } from './CaptureReview';
import { CaptureView, type CaptureOptions } from './CaptureView';
import { MediaScreen } from './MediaScreen';
import { useCameraAccess } from './useCameraAccess';

export interface CameraFlowProps {
  onAccept: (capturedUri: string) => void;
  onOpenLibrary: () => void;
}

/** The content of a camera screen. It closes the screen before it calls either prop. */
export function CameraFlow({ onAccept, onOpenLibrary }: CameraFlowProps) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { access, retryAccess, reportUnavailable } = useCameraAccess();
  const [options, setOptions] = useState<CaptureOptions>({ facing: 'back', flashMode: 'off' });
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  /** Ignores a second press during the exit animation. */
  function closeWithAction(runAction: () => void) {
    if (navigation.isFocused()) {
      navigation.goBack();
      runAction();
    }
  }

  return (
    <MediaScreen title={t('camera.title')} onClose={() => navigation.goBack()}>
      {access === 'requesting' && <LoadingState />}
      {(access === 'denied' || access === 'unavailable') && (
        <CameraFallback
          cause={access}
          onOpenLibrary={() => closeWithAction(onOpenLibrary)}
          onReturnFromSettings={retryAccess}
        />
      )}
      {access === 'granted' && capturedUri === null && (
        <CaptureView
          options={options}
          onOptionsChange={setOptions}
          onCaptured={setCapturedUri}
          onUnavailable={reportUnavailable}
        />
      )}
      {capturedUri !== null && (
        <CaptureReview
          uri={capturedUri}
          onRetake={() => setCapturedUri(null)}
          onAccept={() => closeWithAction(() => onAccept(capturedUri))}
        />
      )}
    </MediaScreen>
  );
}
