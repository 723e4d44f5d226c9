import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '../../context/ServiceProvider';

type CameraAccess = 'requesting' | 'granted' | 'denied' | 'unavailable';

/** Requests the camera permission on mount, and again after `retryAccess`. */
export function useCameraAccess() {
  const { camera, reportError } = useDependencies();
  const [access, setAccess] = useState<CameraAccess>('requesting');

  const reportUnavailable = useCallback(
    (error: unknown) => {
      reportError(error);
      setAccess('unavailable');
    },
    [reportError],
  );

  useEffect(() => {
    if (access === 'requesting') {
      camera
        .requestPermission()
        .then(isGranted => setAccess(isGranted ? 'granted' : 'denied'), reportUnavailable);
    }
  }, [access, camera, reportUnavailable]);

  return {
    access,
    retryAccess: () => setAccess('requesting'),
    reportUnavailable,
  };
}
