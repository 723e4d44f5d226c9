import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useBottomInset } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import type {
  CameraCapabilities,
  CameraFacing,
  FlashMode,
  ViewfinderHandle,
} from '../../interfaces/Camera';
import { radius, spacing } from '../../theme';
import { ShutterButton } from './ShutterButton';

export interface CaptureOptions {
  facing: CameraFacing;
  flashMode: FlashMode;
}

export interface CaptureViewProps {
  options: CaptureOptions;
  onOptionsChange: (options: CaptureOptions) => void;
  onCaptured: (uri: string) => void;
  onUnavailable: (error: unknown) => void;
}

const FLASH_MODES = {
  off: { icon: 'flash-off', nextMode: 'auto' },
  auto: { icon: 'flash-auto', nextMode: 'on' },
  on: { icon: 'flash', nextMode: 'off' },
} as const;

/** The live image, with the flash, shutter and flip controls. */
export function CaptureView({
  options,
  onOptionsChange,
  onCaptured,
  onUnavailable,
}: CaptureViewProps) {
  const { t } = useTranslation('photos');
  const { camera, reportError } = useDependencies();
  const { showSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const { facing } = options;
  const flashMode = capabilities?.hasFlash ? options.flashMode : 'off';

  function flipCamera() {
    setCapabilities(null);
    onOptionsChange({ ...options, facing: facing === 'back' ? 'front' : 'back' });
  }

  function capturePhoto() {
    setIsCapturing(true);
    viewfinderRef.current?.capturePhoto(flashMode).then(onCaptured, (error: unknown) => {
      reportError(error);
      setIsCapturing(false);
      showSnackbar({ message: t('camera.captureFailed') });
    });
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          facing={facing}
          isActive={isFocused}
          onReady={setCapabilities}
          onUnavailable={onUnavailable}
        />
      </View>
      <View style={[styles.controls, { paddingBottom }]}>
        <IconButton
          variant="viewer"
          isRepeatable
          icon={FLASH_MODES[flashMode].icon}
          label={t(`camera.flash.${flashMode}`)}
          isDisabled={!capabilities?.hasFlash || isCapturing}
          onPress={() =>
            onOptionsChange({ ...options, flashMode: FLASH_MODES[flashMode].nextMode })
          }
        />
        <ShutterButton isDisabled={capabilities === null || isCapturing} onPress={capturePhoto} />
        <IconButton
          variant="viewer"
          icon="camera-flip-outline"
          label={t('camera.flip')}
          isDisabled={!capabilities?.canFlip || isCapturing}
          onPress={flipCamera}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xl,
  },
});
