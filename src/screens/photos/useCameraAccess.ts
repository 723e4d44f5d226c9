import { useEffect, useState } from 'react';

import { useDependencies } from '../../context/ServiceProvider';

type CameraAccess = 'requesting' | 'granted' | 'denied' | 'unavailable';

/** Requests the camera permission on mount, and again after `retryAccess`. */
export function useCameraAccess() {
  const { camera } = useDependencies();
  const [access, setAccess] = useState<CameraAccess>('requesting');

  useEffect(() => {
    if (access === 'requesting') {
      camera.requestPermission().then(
        isGranted => setAccess(isGranted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );
    }
  }, [access, camera]);

  return {
    access,
    retryAccess: () => setAccess('requesting'),
    reportUnavailable: () => setAccess('unavailable'),
  };
}
